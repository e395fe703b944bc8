import { View } from "react-native";

import type { PushService } from "@/platform/push";
import type { PlatformServices } from "@/platform/services";

import type { FakeApi } from "./fake-api";
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from "./memory-storage";
import { createTestDatabaseOpener } from "./test-database";

function createPushService(): PushService {
  return {
    configureChannels: jest.fn(async () => {}),
    getPermission: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => "granted"),
    getDeviceToken: jest.fn(async () => ({ token: "device-token", platform: "android" as const })),
    subscribeToTokenChanges: jest.fn(() => () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
    setBadgeCount: jest.fn(async () => {}),
    unregisterDevice: jest.fn(async () => {}),
  };
}

/** Storage is in memory. The other methods are Jest mocks that succeed. */
export function createTestServices(api: FakeApi): PlatformServices {
  const files = createMemoryFileStore();
  return {
    apiUrl: "http://cordon.test",
    fetch: api.fetch,
    openDatabase: createTestDatabaseOpener(),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    files: { ...files, upload: jest.fn(files.upload) },
    push: createPushService(),
    imagePicker: {
      takePhoto: jest.fn(async () => ({
        status: "picked" as const,
        uris: ["file:///cache/camera.jpg"],
      })),
      pickFromGallery: jest.fn(async () => ({
        status: "picked" as const,
        uris: ["file:///cache/gallery.jpg"],
      })),
      getPendingUris: jest.fn(async () => []),
      encodeJpeg: jest.fn(async (uri) => ({ uri, width: 2048, height: 1536 })),
    },
    network: { isOnline: jest.fn(async () => true), subscribe: jest.fn(() => () => {}) },
    backgroundTask: { defineTask: jest.fn(), register: jest.fn(async () => {}) },
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(async () => ({ id: "credential-id" })),
      getCredential: jest.fn(async () => ({ id: "credential-id" })),
    },
    sharing: { shareFile: jest.fn(async () => {}) },
    printing: { printPdf: jest.fn(async () => {}) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    crashReporter: { setUserId: jest.fn(), captureError: jest.fn() },
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  };
}
