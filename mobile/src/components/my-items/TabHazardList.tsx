import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HazardListSkeleton } from "@/components/hazards/HazardListSkeleton";
import { HazardListView } from "@/components/hazards/HazardListView";
import { EmptyListMessage, ErrorState, LabeledButton, ThemedText } from "@/components/ui";
import { useClockSelector } from "@/hooks/use-clock";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useHazardSearch } from "@/hooks/use-hazard-search";
import { useSyncNow } from "@/hooks/use-sync-now";
import type { HazardListFilter } from "@/lib/hazards/types";
import { buildListEntries, getGroupingTime } from "@/lib/resolving/list-sections";
import { hasServerHistory, type ListTab } from "@/lib/resolving/list-tabs";

import { EmptyTabMessage } from "./EmptyTabMessage";

interface TabHazardListProps {
  tab: ListTab;
  filter: HazardListFilter;
  /** Whether `filter` narrows the tab with a search or a selection. */
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function TabHazardList({ tab, filter, isFiltered, onClearFilter }: TabHazardListProps) {
  const { t } = useTranslation("hazards");
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const syncNow = useSyncNow();
  const { hazards, ...search } = useHazardSearch(filter, {
    includeHistory: isFiltered && hasServerHistory(tab),
  });

  // The list stays mounted across tabs, to recycle its rows. Until the new rows arrive, the
  // previous ones keep their own tab's headings.
  const [shownTab, setShownTab] = useState(tab);
  if (shownTab !== tab && !search.isPreviousResult) setShownTab(tab);

  const groupingTime = useClockSelector((now) =>
    shownTab === "tasks" ? getGroupingTime(hazards ?? [], now) : 0,
  );
  const entries = useMemo(
    () => buildListEntries(shownTab, hazards ?? [], groupingTime),
    [shownTab, hazards, groupingTime],
  );

  function renderEmptyState(): ReactElement {
    if (search.error)
      return (
        <ErrorState message={getErrorMessage(search.error)} onRetry={() => void search.refetch()} />
      );
    if (!hazards || search.isSearchingHistory) return <HazardListSkeleton />;
    if (!isFiltered) return <EmptyTabMessage tab={shownTab} />;
    return (
      <EmptyListMessage
        icon={SearchX}
        message={t("myItems.noMatches")}
        action={{ label: t("myItems.clearSearch"), onPress: onClearFilter }}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (search.isHistoryUnavailable || search.isSearchingHistory) {
      return (
        <ThemedText variant="supporting" color="textMuted" align="center">
          {t(search.isHistoryUnavailable ? "myItems.localResultsOnly" : "myItems.searchingHistory")}
        </ThemedText>
      );
    }
    if (isFiltered || !hasServerHistory(tab) || entries.length === 0 || search.hasMoreLocalHazards)
      return null;
    return (
      <LabeledButton
        label={t("myItems.showHistory")}
        variant="text"
        size="medium"
        onPress={() =>
          navigation.navigate("HazardList", { title: t("myItems.historyTitle"), filter })
        }
      />
    );
  }

  return (
    <HazardListView
      entries={entries}
      scrollResetKey={filter}
      showAssignee={shownTab === "escalations" || shownTab === "all"}
      showSectionCounts={!search.hasMoreLocalHazards}
      emptyState={renderEmptyState()}
      footer={renderFooter()}
      onRefresh={syncNow}
      onEndReached={search.loadMore}
    />
  );
}
