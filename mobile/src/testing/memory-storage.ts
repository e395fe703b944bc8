import type { FileStore } from "@/platform/files";
import type { KeyValueStore } from "@/platform/key-value-store";
import type { SecureStore } from "@/platform/secure-store";

export function createMemoryKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

export function createMemorySecureStore(): SecureStore {
  const { getItem, setItem, removeItem } = createMemoryKeyValueStore();
  return { getItem, setItem, deleteItem: removeItem };
}

export interface MemoryFileStore extends FileStore {
  /** The relative paths of the stored files. Contents are not kept. */
  paths: Set<string>;
  /** The document directory's URI, which iOS changes on an update. */
  rootUri: string;
}

/** By default, an upload succeeds without a request. */
export function createMemoryFileStore(upload?: FileStore["upload"]): MemoryFileStore {
  const paths = new Set<string>();
  const store: MemoryFileStore = {
    paths,
    rootUri: "file:///documents/",
    importFile: async (_sourceUri, path) => void paths.add(path),
    writeBytes: async (path) => void paths.add(path),
    getUri: async (path) => (paths.has(path) ? store.rootUri + path : null),
    deleteFile: async (path) => void paths.delete(path),
    upload:
      upload ??
      (async ({ fields }) => ({ status: 200, body: JSON.stringify({ remoteId: fields.id }) })),
  };
  return store;
}
