import type { KeyValueStore } from "@/platform/key-value-store";

const STORAGE_KEY = "cordon.open-picker";

/** Returns the key of the field whose picker is open. At launch, Android killed the app behind it. */
export function readOpenPickerKey(store: KeyValueStore): Promise<string | null> {
  return store.getItem(STORAGE_KEY);
}

/** A null `recoveryKey` records that no picker is open. Never rejects: a full disk must not block one. */
export async function writeOpenPickerKey(
  store: KeyValueStore,
  recoveryKey: string | null,
): Promise<void> {
  const write =
    recoveryKey === null ? store.removeItem(STORAGE_KEY) : store.setItem(STORAGE_KEY, recoveryKey);
  await write.catch(() => undefined);
}
