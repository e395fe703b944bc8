import type { NotificationItem, NotificationPage } from "@/lib/notifications/types";

export function buildNotification(overrides: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id: "1",
    userId: "user-id",
    hazardId: "hazard-id",
    canOpenHazard: true,
    type: "assigned",
    title: "Assigned to you",
    text: "Priya Nair assigned H-000123 in Boiler room to you.",
    risk: "Medium",
    read: false,
    at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildNotificationPage(
  notifications: NotificationItem[],
  overrides: Partial<NotificationPage> = {},
): NotificationPage {
  const unreadCount = notifications.filter((notification) => !notification.read).length;
  return { notifications, nextCursor: null, unreadCount, ...overrides };
}
