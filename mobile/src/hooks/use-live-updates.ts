import { useEffect, useEffectEvent } from "react";

import { UpdatesSocket } from "@/lib/notifications/updates-socket";

import { useAccessToken } from "./use-access-token";
import { useIsInForeground } from "./use-is-in-foreground";
import { useIsOnline } from "./use-is-online";
import { useRefreshNotifications } from "./use-notifications";
import { useServices } from "./use-services";
import { useSyncNow } from "./use-sync-now";

/** Holds a socket while the app is in the foreground and online, and refetches when told to. */
export function useLiveUpdates(): void {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const getAccessToken = useEffectEvent(useAccessToken());
  const syncNow = useEffectEvent(useSyncNow());
  const refreshNotifications = useRefreshNotifications();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    const socket = new UpdatesSocket({
      apiUrl,
      getAccessToken: () => getAccessToken(),
      onHazardsChange: () => void syncNow(),
      onNotificationsChange: () => void refreshNotifications(),
    });
    socket.start();
    return () => socket.stop();
  }, [apiUrl, isOnline, isInForeground, refreshNotifications]);
}
