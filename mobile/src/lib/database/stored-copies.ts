import type { UserCache } from "./user-cache";

const INDEX_KEY = "stored-copy-keys";
/** AsyncStorage has a size limit on Android, and each dashboard filter adds a copy. */
const MAX_COPY_COUNT = 24;

export interface StoredCopy<Data> {
  data: Data;
  asOf: string;
}

export function readStoredCopy<Data>(
  cache: UserCache,
  key: string,
): Promise<StoredCopy<Data> | null> {
  return cache.read(key);
}

/** Stores `copy`, and removes the least recently written copies beyond the limit. */
export async function writeStoredCopy<Data>(
  cache: UserCache,
  key: string,
  copy: StoredCopy<Data>,
): Promise<void> {
  const keys = [...new Set([key, ...((await cache.read<string[]>(INDEX_KEY)) ?? [])])];
  await cache.write(INDEX_KEY, keys.slice(0, MAX_COPY_COUNT));
  await cache.remove(keys.slice(MAX_COPY_COUNT));
  await cache.write(key, copy);
}
