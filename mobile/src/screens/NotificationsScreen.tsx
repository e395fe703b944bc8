import CheckCheck from "lucide-react-native/icons/check-check";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NotificationList } from "@/components/notifications/NotificationList";
import { NotificationSummarySheet } from "@/components/notifications/NotificationSummarySheet";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { HeaderPill, ScreenLayout, TabHeader, ThemedText } from "@/components/ui";
import { useMarkRead, useNotificationFeed, useUnreadCount } from "@/hooks/use-notifications";
import type { NotificationItem } from "@/lib/notifications/types";
import type { TabScreenProps } from "@/navigation/types";
import { spacing } from "@/theme";

export function NotificationsScreen({ navigation }: TabScreenProps<"Notifications">) {
  const { t } = useTranslation("notifications");
  const feed = useNotificationFeed();
  const unreadCount = useUnreadCount();
  const { markRead, markAllRead } = useMarkRead();
  const [summary, setSummary] = useState<NotificationItem | null>(null);
  const newestId = feed.notifications?.[0]?.id;

  const openNotification = useCallback(
    (notification: NotificationItem) => {
      if (!notification.read) void markRead(notification.id);
      if (notification.canOpenHazard)
        navigation.navigate("HazardDetail", { hazardId: notification.hazardId });
      else setSummary(notification);
    },
    [markRead, navigation],
  );

  const header = (
    <TabHeader title={t("title")} trailing={<SyncBadge />}>
      {newestId && unreadCount > 0 ? (
        <View style={styles.unreadBar}>
          <ThemedText variant="label" color="textInverseSecondary" tabular>
            {t("unreadCount", { count: unreadCount })}
          </ThemedText>
          <HeaderPill
            icon={CheckCheck}
            label={t("markAllRead")}
            onPress={() => void markAllRead(newestId)}
          />
        </View>
      ) : null}
    </TabHeader>
  );

  return (
    <ScreenLayout header={header} scrollable={false}>
      <NotificationList
        feed={feed}
        onOpen={openNotification}
        onOpenReport={() => navigation.navigate("Report")}
      />
      {summary ? (
        <NotificationSummarySheet notification={summary} onClose={() => setSummary(null)} />
      ) : null}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  unreadBar: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
