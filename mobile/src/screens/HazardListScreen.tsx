import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Eye from "lucide-react-native/icons/eye";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ExportListButton } from "@/components/exports/ExportListButton";
import { HazardListSkeleton } from "@/components/hazards/HazardListSkeleton";
import { HazardListView } from "@/components/hazards/HazardListView";
import {
  EmptyListMessage,
  ErrorState,
  InlineBanner,
  ScreenHeader,
  ScreenLayout,
  ThemedText,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import { useRemoteHazardCount, useRemoteHazards } from "@/hooks/use-remote-hazards";
import { toHazardEntry } from "@/lib/resolving/list-sections";
import { hasPlantWideScope } from "@/lib/resolving/list-tabs";
import type { RootScreenProps } from "@/navigation/types";
import { spacing } from "@/theme";

/** The hazards behind a dashboard figure, or a list's full history. Always read from the server. */
export function HazardListScreen({ route }: RootScreenProps<"HazardList">) {
  const { title, filter } = route.params;
  const { t } = useTranslation(["hazards", "common"]);
  const { formatNumber } = useFormat();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const query = useRemoteHazards(filter);
  const countQuery = useRemoteHazardCount(filter);

  const pages = query.data?.pages;
  const entries = useMemo(
    () => pages?.flatMap((page) => page.hazards.map(toHazardEntry)) ?? [],
    [pages],
  );
  const totalCount = countQuery.data;

  function refresh(): Promise<unknown> {
    return Promise.all([query.refetch(), countQuery.refetch()]);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderHeader(): ReactElement | null {
    if (!pages) return null;
    return (
      <View style={styles.header}>
        <ThemedText variant="sectionTitle" tabular testID="hazard-list-total">
          {/* The space keeps the line's height until the total arrives. */}
          {totalCount === undefined
            ? " "
            : t("list.total", { count: totalCount, total: formatNumber(totalCount) })}
        </ThemedText>
        {hasPlantWideScope(user) || filter.list ? null : (
          <InlineBanner variant="info" icon={Eye} message={t("list.limitedScope")} />
        )}
      </View>
    );
  }

  function renderEmptyState(): ReactElement {
    if (query.isPending) return <HazardListSkeleton />;
    if (query.isError)
      return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void refresh()} />;
    return <EmptyListMessage icon={ClipboardList} message={t("list.empty")} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <HazardListSkeleton rowCount={1} />;
    if (!query.isFetchNextPageError) return null;
    return (
      <InlineBanner
        variant="warning"
        message={t("list.loadMoreFailed")}
        action={{ label: t("common:actions.retry"), onPress: loadMore }}
      />
    );
  }

  return (
    <ScreenLayout
      scrollable={false}
      header={<ScreenHeader title={title} trailing={<ExportListButton filter={filter} />} />}
    >
      <HazardListView
        entries={entries}
        showAssignee
        header={renderHeader()}
        footer={renderFooter()}
        emptyState={renderEmptyState()}
        onRefresh={refresh}
        onEndReached={loadMore}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
