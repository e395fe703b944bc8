import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconContainer, ThemedText, Touchable } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { NotificationItem } from "@/lib/notifications/types";
import { colors, radii, spacing } from "@/theme";

import { NOTIFICATION_APPEARANCE } from "./notification-appearance";

const UNREAD_DOT_SIZE = 8;

interface NotificationRowProps {
  notification: NotificationItem;
  onPress: (notification: NotificationItem) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const { t } = useTranslation("notifications");
  const time = useFormat().formatTime(notification.at);
  const { icon, variant } = NOTIFICATION_APPEARANCE[notification.type];
  const { title, text, read } = notification;
  const label = `${title}. ${text} ${time}`;

  return (
    <Touchable
      aria-label={read ? label : t("unreadLabel", { label })}
      onPress={() => onPress(notification)}
      style={[styles.row, !read && styles.unreadRow]}
      testID="notification-row"
    >
      <IconContainer icon={icon} variant={variant} round />
      <View style={styles.content}>
        <View style={styles.heading}>
          <ThemedText
            variant="rowTitle"
            color={variant === "danger" ? "danger" : "textPrimary"}
            style={styles.title}
          >
            {title}
          </ThemedText>
          <View style={styles.status}>
            <ThemedText variant="metadata" color="textMuted" tabular>
              {time}
            </ThemedText>
            {read ? null : <View style={styles.unreadDot} />}
          </View>
        </View>
        <ThemedText variant="supporting" color="textSecondary">
          {text}
        </ThemedText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.button,
  },
  unreadRow: { backgroundColor: colors.primary50 },
  content: { flex: 1, gap: 2 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  title: { flex: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary700,
  },
});
