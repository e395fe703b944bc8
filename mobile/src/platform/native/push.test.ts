import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";

import { createPushService } from "./push";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const tapData = { notificationId: "7", hazardId: "hazard-id" };
const launchResponse = {
  notification: { date: 1, request: { identifier: "request-id", content: { data: tapData } } },
} as unknown as Notifications.NotificationResponse;

beforeEach(() => {
  notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

it("delivers the launch tap once when it also arrives as an event", () => {
  const listener = jest.fn();
  createPushService().subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](launchResponse);

  expect(listener.mock.calls).toEqual([[tapData]]);
});

it("does not replay the launch tap after a reload", () => {
  const listener = jest.fn();
  createPushService().subscribeToTaps(jest.fn());

  createPushService().subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

describe("on Android 13 and newer", () => {
  // The response both before the first prompt and after the first refusal.
  const response = { status: "denied", granted: false, canAskAgain: true };

  beforeEach(async () => {
    await AsyncStorage.clear();
    notifications.getPermissionsAsync.mockResolvedValue(response);
    notifications.requestPermissionsAsync.mockResolvedValue(response);
  });

  it("reports a permission that was never requested as undetermined", async () => {
    expect(await createPushService().getPermission()).toBe("undetermined");
  });

  it("reports a refusal as denied after a restart", async () => {
    await createPushService().requestPermission();

    expect(await createPushService().getPermission()).toBe("denied");
  });
});

it("sets no badge count on Android, where a count of 0 removes every notification", async () => {
  await createPushService().setBadgeCount(0);

  expect(notifications.setBadgeCountAsync).not.toHaveBeenCalled();
});
