import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "@/components/ui";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import type { ListEntry } from "@/lib/resolving/list-sections";
import { spacing } from "@/theme";

import { HazardRow } from "./HazardRow";

interface HazardListViewProps {
  entries: readonly ListEntry[];
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
  showAssignee: boolean;
  /** False while more rows can be loaded, which would make the counts too low. */
  showSectionCounts?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

// FlashList's default would keep the first visible row still, and hide a new hazard above it.
const SCROLL_ANCHORING = { disabled: true };
/** FlashList's default on a phone. In the browser preview it would be twice as far. */
const DRAW_DISTANCE = 250;

export function HazardListView({
  entries,
  scrollResetKey,
  showAssignee,
  showSectionCounts = true,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: HazardListViewProps) {
  const { t } = useTranslation("hazards");
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<ListEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const openHazard = useCallback(
    (hazardId: string) => navigation.navigate("HazardDetail", { hazardId }),
    [navigation],
  );

  const renderEntry = useCallback<ListRenderItem<ListEntry>>(
    ({ item }) => {
      if (item.type === "hazard") {
        return (
          <View style={styles.row}>
            <HazardRow hazard={item.hazard} onPress={openHazard} showAssignee={showAssignee} />
          </View>
        );
      }
      const title = t(`sections.${item.id}`);
      return (
        <View style={styles.section}>
          <SectionLabel
            label={showSectionCounts ? `${title} · ${item.hazardCount}` : title}
            color={item.id === "overdue" || item.id === "levelTwo" ? "danger" : undefined}
          />
        </View>
      );
    },
    [openHazard, showAssignee, showSectionCounts, t],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  row: { paddingBottom: spacing.sm },
  section: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
