import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { DeviceToken, PushPermission, PushService } from "../push";

const URGENT_VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];

function toPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  return `${response.status}`;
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

  let lastTapId: string | undefined;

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

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    getDeviceToken: async () => toDeviceToken(await Notifications.getDevicePushTokenAsync()),

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toDeviceToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      // The launch tap can arrive both as the last response and as an event.
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) {
          return;
        }
        const { request, date } = response.notification;
        const tapId = `${request.identifier}:${date}`;
        Notifications.clearLastNotificationResponse();
        if (tapId !== lastTapId) {
          lastTapId = tapId;
          listener(request.content.data ?? {});
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
  };
}
