import { createStore, type StoreApi } from "zustand/vanilla";

export interface UnsentCounts {
  /** Hazards with unsent changes. */
  unsentCount: number;
  /** Hazards with a change in conflict or refused. */
  attentionCount: number;
  /** Photos that the server has not confirmed. */
  photoCount: number;
  failedPhotoCount: number;
}

export interface SyncStatus extends UnsentCounts {
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  lastError: "offline" | "server" | null;
  /** Set while a pull of several pages runs. */
  pullProgress: { receivedCount: number; totalCount: number } | null;
}

export type SyncStore = StoreApi<SyncStatus>;

export function createSyncStore(counts: UnsentCounts, lastSyncedAt: string | null): SyncStore {
  return createStore<SyncStatus>(() => ({
    ...counts,
    isOnline: true,
    isSyncing: false,
    lastSyncedAt,
    lastError: null,
    pullProgress: null,
  }));
}
