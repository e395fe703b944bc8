import * as Notifications from "expo-notifications";

import { createPushService } from "./push";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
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
