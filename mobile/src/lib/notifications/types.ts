import type { Schemas } from "@/lib/api/types";

export type NotificationItem = Schemas["Notification"];
export type NotificationPage = Schemas["NotificationPage"];
export type NotificationType = NotificationItem["type"];
