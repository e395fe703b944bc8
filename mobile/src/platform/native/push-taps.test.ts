import { setImmediate as flushPromises } from "node:timers/promises";

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";

import { subscribeToTaps } from "./push-taps";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const tapData = { notificationId: "7", hazardId: "hazard-id" };
const launchResponse = {
  notification: { date: 1, request: { identifier: "request-id", content: { data: tapData } } },
};

beforeEach(async () => {
  await AsyncStorage.clear();
  notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
});

it("delivers the launch tap once when it also arrives as an event", async () => {
  const listener = jest.fn();
  subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](launchResponse);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[tapData]]);
});

it("ignores the launch tap when Android delivers it again at the next launch", async () => {
  const listener = jest.fn();
  subscribeToTaps(jest.fn());
  await flushPromises();

  subscribeToTaps(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
