import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { z } from "zod";

import { navigationRef } from "@/navigation/navigation-ref";

import { useMarkRead } from "./use-notifications";
import { useServices } from "./use-services";

// The schema is built on a tap, so that a launch does not wait for zod to load.
function parseTapData(data: Record<string, unknown>) {
  const schema = z.object({ notificationId: z.string(), hazardId: z.string().nullish() });
  return schema.safeParse(data).data;
}

function subscribeToNavigation(listener: () => void): () => void {
  const removers = [
    navigationRef.addListener("ready", listener),
    navigationRef.addListener("state", listener),
  ];
  return () => removers.forEach((remove) => remove());
}

function canOpenHazard(): boolean {
  return (
    navigationRef.isReady() &&
    Boolean(navigationRef.getRootState()?.routeNames.includes("HazardDetail"))
  );
}

/** Opens the hazard of a tapped push. The push service holds a launch tap until it has a listener. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const { markRead } = useMarkRead();
  const isNavigationReady = useSyncExternalStore(subscribeToNavigation, canOpenHazard);

  const handleTap = useEffectEvent((data: Record<string, unknown>) => {
    const tap = parseTapData(data);
    if (tap) void markRead(tap.notificationId);
    if (tap?.hazardId)
      navigationRef.dispatch(StackActions.push("HazardDetail", { hazardId: tap.hazardId }));
    else navigationRef.navigate("Tabs", { screen: "Notifications" }, { pop: true });
  });

  useEffect(() => {
    if (isNavigationReady) return push.subscribeToTaps((data) => handleTap(data));
  }, [push, isNavigationReady]);
}
