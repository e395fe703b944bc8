import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";

import type { PushService } from "../push";

const HANDLED_TAP_IDS_KEY = "cordon.handled-tap-ids";
const MAX_HANDLED_TAP_COUNT = 50;

const mutex = new Mutex();

/**
 * Resolves to false for a tap that was handled before. The ids are stored because Android delivers
 * the launch tap again whenever it recreates the activity, also in a new process.
 */
function recordTap({ request, date }: Notifications.Notification): Promise<boolean> {
  const tapId = `${request.identifier}:${date}`;
  return mutex.runExclusive(async () => {
    const json = await AsyncStorage.getItem(HANDLED_TAP_IDS_KEY);
    const handledIds = JSON.parse(json ?? "[]") as string[];
    if (handledIds.includes(tapId)) {
      return false;
    }
    const recentIds = [tapId, ...handledIds].slice(0, MAX_HANDLED_TAP_COUNT);
    await AsyncStorage.setItem(HANDLED_TAP_IDS_KEY, JSON.stringify(recentIds));
    return true;
  });
}

export const subscribeToTaps: PushService["subscribeToTaps"] = (listener) => {
  async function handleResponse(response: Notifications.NotificationResponse | null) {
    if (response === null) {
      return;
    }
    Notifications.clearLastNotificationResponse();
    // With a full disk, a repeated tap is better than an ignored one.
    if (await recordTap(response.notification).catch(() => true)) {
      listener(response.notification.request.content.data ?? {});
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  void handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};
