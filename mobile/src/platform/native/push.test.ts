import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";

import { createPushService } from "./push";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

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
