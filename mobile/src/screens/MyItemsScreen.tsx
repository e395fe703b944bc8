import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ExportListButton } from "@/components/exports/ExportListButton";
import { AppliedFilters } from "@/components/my-items/AppliedFilters";
import { PullProgress } from "@/components/sync/PullProgress";
import { FilterSheet } from "@/components/my-items/FilterSheet";
import { ListTabs } from "@/components/my-items/ListTabs";
import { TabHazardList } from "@/components/my-items/TabHazardList";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { IconButton, ScreenLayout, SearchField, TabHeader } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { HazardListFilter } from "@/lib/hazards/types";
import { sanitizeText } from "@/lib/hazards/text";
import { countFilters, type FilterSelection } from "@/lib/resolving/list-filters";
import { getDefaultTab, getListTabs, type ListTab } from "@/lib/resolving/list-tabs";
import { spacing } from "@/theme";

export function MyItemsScreen() {
  const { t } = useTranslation("hazards");
  const user = useCurrentUser();
  const [searchText, setSearchText] = useState("");
  const [selection, setSelection] = useState<FilterSelection>({});
  const [isFilterSheetOpen, setFilterSheetOpen] = useState(false);
  // A search starts on every hazard, whichever tab was open, and returns to that tab when cleared.
  const [browseTab, setBrowseTab] = useState<ListTab | null>(null);
  const [searchTab, setSearchTab] = useState<ListTab>("all");

  const search = sanitizeText(searchText) || undefined;
  const tabs = getListTabs(user);
  const tab = tabs.find((name) => name === (search ? searchTab : browseTab)) ?? getDefaultTab(user);
  const filterCount = countFilters(selection);
  const filter = useMemo<HazardListFilter>(
    () => ({ ...selection, search, list: tab === "all" ? undefined : tab }),
    [selection, search, tab],
  );

  function changeSearchText(text: string): void {
    if (!search) setSearchTab("all");
    setSearchText(text);
  }

  function clearFilter(): void {
    setSearchText("");
    setSelection({});
  }

  return (
    <ScreenLayout
      testID="my-items"
      scrollable={false}
      header={<TabHeader title={t("myItems.title")} trailing={<SyncBadge />} />}
    >
      <View style={styles.controls}>
        {tabs.length > 1 ? (
          <ListTabs tabs={tabs} value={tab} onChange={search ? setSearchTab : setBrowseTab} />
        ) : null}
        <View style={styles.toolbar}>
          <SearchField
            value={searchText}
            onChangeText={changeSearchText}
            placeholder={t("myItems.searchPlaceholder")}
            style={styles.search}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t("filters.title")}
            variant="outlined"
            badgeCount={filterCount}
            onPress={() => setFilterSheetOpen(true)}
          />
          <ExportListButton filter={filter} variant="outlined" />
        </View>
        {filterCount > 0 ? <AppliedFilters selection={selection} onChange={setSelection} /> : null}
        <PullProgress />
      </View>
      <TabHazardList
        tab={tab}
        filter={filter}
        isFiltered={search !== undefined || filterCount > 0}
        onClearFilter={clearFilter}
      />
      {isFilterSheetOpen ? (
        <FilterSheet
          initialSelection={selection}
          onApply={setSelection}
          onClose={() => setFilterSheetOpen(false)}
        />
      ) : null}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  search: { flex: 1 },
});
