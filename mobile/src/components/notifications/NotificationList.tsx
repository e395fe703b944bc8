import { FlashList } from "@shopify/flash-list";
import Bell from "lucide-react-native/icons/bell";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyListMessage, ErrorState, InlineBanner, SectionLabel } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import type { NotificationFeed } from "@/hooks/use-notifications";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { type FeedRow, groupByDay } from "@/lib/notifications/day-groups";
import type { NotificationItem } from "@/lib/notifications/types";
import { spacing } from "@/theme";

import { NotificationRow } from "./NotificationRow";
import { NotificationSkeleton } from "./NotificationSkeleton";
import { PushDeniedHint } from "./PushDeniedHint";

interface NotificationListProps {
  feed: NotificationFeed;
  onOpen: (notification: NotificationItem) => void;
  onOpenReport: () => void;
}

export function NotificationList({ feed, onOpen, onOpenReport }: NotificationListProps) {
  const { t } = useTranslation("notifications");
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const refreshProps = usePullToRefresh(feed.refresh);
  const rows = useMemo(() => groupByDay(feed.notifications ?? []), [feed.notifications]);

  function renderRow({ item }: { item: FeedRow }) {
    if (item.kind === "notification")
      return <NotificationRow notification={item.notification} onPress={onOpen} />;
    return (
      <View style={styles.day}>
        <SectionLabel label={format.formatDayHeading(item.at)} />
      </View>
    );
  }

  function renderEmptyState() {
    if (feed.notifications) {
      return (
        <EmptyListMessage
          icon={Bell}
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: onOpenReport }}
        />
      );
    }
    if (feed.error)
      return (
        <ErrorState message={getErrorMessage(feed.error)} onRetry={() => void feed.refresh()} />
      );
    return <NotificationSkeleton rowCount={6} />;
  }

  function renderFooter() {
    if (!feed.hasMore) return null;
    if (!feed.hasPagingError) return <NotificationSkeleton rowCount={1} />;
    return (
      <InlineBanner
        variant="neutral"
        message={t("older.failed")}
        action={{ label: t("older.retry"), onPress: () => void feed.refresh() }}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      // A new notification must appear at the top, not above the visible part of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...refreshProps}
      onEndReached={feed.hasMore ? feed.loadMore : undefined}
      ListHeaderComponent={
        <View style={styles.banners}>
          <PushDeniedHint />
          {feed.isOffline && feed.asOf ? (
            <InlineBanner
              variant="neutral"
              icon={CloudOff}
              message={t("offline", { time: format.formatDateTime(feed.asOf) })}
            />
          ) : null}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  banners: { gap: spacing.sm },
  day: { paddingVertical: spacing.sm },
});
