import * as Notifications from "expo-notifications";

import { createPushService } from "./push";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

function buildTap(hazardId) {
  return {
    notification: { date: 1, request: { identifier: hazardId, content: { data: { hazardId } } } },
  };
}

function emitTap(tap) {
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.calls[0][0](tap);
}

test("delivers the launch tap once, although it is also emitted as an event", () => {
  const listener = jest.fn();
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(buildTap("first"));

  createPushService().subscribeToTaps(listener);
  emitTap(buildTap("first"));

  expect(listener.mock.calls).toEqual([[{ hazardId: "first" }]]);
});

test("clears a delivered tap, so that it is not replayed", () => {
  createPushService().subscribeToTaps(jest.fn());

  emitTap(buildTap("first"));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
