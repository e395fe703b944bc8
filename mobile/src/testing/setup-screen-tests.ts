import "react-native-gesture-handler/jestSetup";

import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { i18n } from "@/lib/i18n";
import { resolveConfirmation } from "@/lib/state/confirm-store";

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./bottom-sheet-mock"));
jest.mock("burnt", () => ({ toast: jest.fn() }));
jest.mock("expo-crypto", () => {
  const { webcrypto } = jest.requireActual("node:crypto");
  return {
    getRandomBytes: (count: number) => webcrypto.getRandomValues(new Uint8Array(count)),
    getRandomValues: (array: Uint8Array) => webcrypto.getRandomValues(array),
    randomUUID: () => webcrypto.randomUUID(),
  };
});
jest.mock("expo-localization", () => ({ useLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList draws no rows until it has measured itself.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const layout = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => layout,
    measureFirstChildLayout: () => layout,
    measureItemLayout: () => ({ ...layout, height: 100 }),
  };
});

// An upper bound for a busy machine. A passing query returns as soon as it matches.
configure({ asyncUtilTimeout: 15_000 });

// Cache expiry timers would keep Jest running for five minutes after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  setInterval: (callback, delay) =>
    (setInterval(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Query results arrive between a test's steps, and React requires act() around their updates.
notifyManager.setNotifyFunction((notify) => act(notify));

// A socket that never connects.
Object.assign(globalThis, {
  WebSocket: class {
    send(): void {}
    close(): void {}
  },
});

beforeEach(async () => {
  resolveConfirmation(false);
  await i18n.changeLanguage("en");
});
