import { useEffect, useSyncExternalStore } from "react";

import { navigationRef } from "@/navigation/navigation-ref";

import { useMarkRead, useNotificationFeed } from "./use-notifications";

function subscribeToRoute(onChange: () => void): () => void {
  return navigationRef.addListener("state", onChange);
}

function getOpenHazardId(): string | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === "HazardDetail" ? route.params.hazardId : undefined;
}

/** Marks the notifications of the hazard on screen as read, however it was opened. */
export function useMarkOpenHazardRead(): void {
  const openHazardId = useSyncExternalStore(subscribeToRoute, getOpenHazardId);
  const { notifications } = useNotificationFeed();
  const { markRead } = useMarkRead();
  // Marking one moves unreadId on to the next.
  const unreadId = notifications?.find(
    ({ hazardId, read }) => hazardId === openHazardId && !read,
  )?.id;

  useEffect(() => {
    if (unreadId) void markRead(unreadId);
  }, [unreadId, markRead]);
}
