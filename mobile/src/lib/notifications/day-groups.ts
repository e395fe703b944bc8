import { isSameDay } from "date-fns/isSameDay";

import type { NotificationItem } from "./types";

export type FeedRow =
  | { kind: "day"; key: string; at: string }
  | { kind: "notification"; key: string; notification: NotificationItem };

/** Puts a heading row before the first notification of each day in the phone's time zone. */
export function groupByDay(notifications: NotificationItem[]): FeedRow[] {
  return notifications.flatMap((notification, index): FeedRow[] => {
    const row: FeedRow = { kind: "notification", key: notification.id, notification };
    const previous = notifications[index - 1];
    if (previous && isSameDay(previous.at, notification.at)) return [row];
    return [{ kind: "day", key: `day-${notification.id}`, at: notification.at }, row];
  });
}
