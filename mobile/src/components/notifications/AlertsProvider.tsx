import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useLiveUpdates } from "@/hooks/use-live-updates";
import { useMarkOpenHazardRead } from "@/hooks/use-mark-open-hazard-read";
import { useNotificationTaps } from "@/hooks/use-notification-taps";
import { useRefreshNotifications, useUnreadCount } from "@/hooks/use-notifications";
import { usePushRegistration } from "@/hooks/use-push-registration";
import { useServices } from "@/hooks/use-services";

function useAppIconBadge(): void {
  const { push } = useServices();
  const unreadCount = useUnreadCount();
  useEffect(() => void push.setBadgeCount(unreadCount), [push, unreadCount]);
  useEffect(() => () => void push.setBadgeCount(0), [push]);
}

/** The server renders notification texts, so a new language needs a new fetch. */
function useRefreshOnLanguageChange(): void {
  const { i18n } = useTranslation();
  const refreshNotifications = useRefreshNotifications();
  useEffect(() => {
    i18n.on("languageChanged", refreshNotifications);
    return () => i18n.off("languageChanged", refreshNotifications);
  }, [i18n, refreshNotifications]);
}

/** Runs push and live updates. Mount it once, inside the navigation container, while signed in. */
export function AlertsProvider() {
  usePushRegistration();
  useNotificationTaps();
  useMarkOpenHazardRead();
  useLiveUpdates();
  useAppIconBadge();
  useRefreshOnLanguageChange();
  return null;
}
