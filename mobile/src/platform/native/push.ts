import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { DeviceToken, PushPermission, PushService } from "../push";
import { subscribeToTaps } from "./push-taps";

const URGENT_VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];
const PERMISSION_REQUESTED_KEY = "cordon.push-permission-requested";

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and newer report "denied" before the first prompt, exactly as after one refusal.
  if (status === "denied" && canAskAgain) {
    const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return wasRequested ? "denied" : "undetermined";
  }
  return `${status}`;
}

async function requestPermission(): Promise<PushPermission> {
  const { status } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, "true");
  return `${status}`;
}

function toDeviceToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { token: String(data), platform: type === "ios" ? "ios" : "android" };
}

export function createPushService(): PushService {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(channels) {
      if (Platform.OS !== "android") {
        return;
      }
      for (const { id, name, isUrgent } of channels) {
        await Notifications.setNotificationChannelAsync(id, {
          name,
          importance: Notifications.AndroidImportance[isUrgent ? "HIGH" : "DEFAULT"],
          ...(isUrgent && { enableVibrate: true, vibrationPattern: URGENT_VIBRATION_PATTERN_MS }),
        });
      }
    },

    getPermission,
    requestPermission,
    getDeviceToken: async () => toDeviceToken(await Notifications.getDevicePushTokenAsync()),

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toDeviceToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps,

    async setBadgeCount(count) {
      // Android derives the badge from the tray, and a count of 0 would remove unread alerts.
      if (Platform.OS === "ios") {
        await Notifications.setBadgeCountAsync(count);
      }
    },

    async unregisterDevice() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
