import { addNetworkStateListener } from "expo-network";

import { network } from "./network";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: "WIFI", isConnected: true, isInternetReachable: true };

function collectNotifications(nativeStates) {
  const listener = jest.fn();
  network.subscribe(listener);
  nativeStates.forEach((state) => jest.mocked(addNetworkStateListener).mock.lastCall[0](state));
  return listener.mock.calls.flat();
}

test("a repeated native state is reported once", () => {
  expect(collectNotifications([WIFI, { ...WIFI }])).toEqual([true]);
});

test("a change of network is reported", () => {
  expect(collectNotifications([WIFI, { ...WIFI, type: "CELLULAR" }])).toEqual([true, true]);
});

test("a network without internet access counts as online", () => {
  expect(collectNotifications([{ ...WIFI, isInternetReachable: false }])).toEqual([true]);
});
