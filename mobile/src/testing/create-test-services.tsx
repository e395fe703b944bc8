import { View } from "react-native";

import type { FileStore } from "@/platform/files";
import type { KeyValueStore } from "@/platform/key-value-store";
import type { PushService } from "@/platform/push";
import type { PlatformServices } from "@/platform/services";

import type { FakeApi } from "./fake-api";
import { createTestDatabaseOpener } from "./test-database";

function createKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createFileStore(): FileStore {
  const paths = new Set<string>();
  const listDescendants = (directoryPath: string) =>
    [...paths].filter((path) => path.startsWith(`${directoryPath}/`));
  return {
    importFile: async (_sourceUri, path) => void paths.add(path),
    writeBytes: async (path) => void paths.add(path),
    getUri: async (path) => (paths.has(path) ? `file:///documents/${path}` : null),
    listFileNames: async (directoryPath) =>
      listDescendants(directoryPath)
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes("/")),
    deleteFile: async (path) => void paths.delete(path),
    deleteDirectory: async (directoryPath) =>
      listDescendants(directoryPath).forEach((path) => paths.delete(path)),
    upload: jest.fn(async ({ fields }) => ({
      status: 200,
      body: JSON.stringify({ remoteId: fields.id }),
    })),
  };
}

function createPushService(): PushService {
  return {
    configureChannels: jest.fn(async () => {}),
    getPermission: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => "granted"),
    getDeviceToken: jest.fn(async () => ({ token: "device-token", platform: "android" as const })),
    subscribeToTokenChanges: jest.fn(() => () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
    setBadgeCount: jest.fn(async () => {}),
  };
}

/** Storage is in memory. The other methods are Jest mocks that succeed. */
export function createTestServices(api: FakeApi): PlatformServices {
  const { getItem, setItem, removeItem } = createKeyValueStore();
  return {
    apiUrl: "http://cordon.test",
    fetch: api.fetch,
    openDatabase: createTestDatabaseOpener(),
    keyValueStore: createKeyValueStore(),
    secureStore: { getItem, setItem, deleteItem: removeItem },
    files: createFileStore(),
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
