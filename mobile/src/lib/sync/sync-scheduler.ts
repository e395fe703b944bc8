import { PHOTO_BACKOFF } from "@/lib/photos/upload-queue";

import { type BackoffPolicy, computeJitteredRetryDelay } from "./backoff";
import type { SyncContext } from "./context";
import type { SyncEngine } from "./sync-engine";

export const SYNC_INTERVAL_MS = 60_000;

const SYNC_BACKOFF: BackoffPolicy = { initialDelayMs: 2_000, maxDelayMs: SYNC_INTERVAL_MS };

/**
 * Syncs now, on every reconnection, on a timer, and sooner after a failure. The OS's connectivity
 * flag never prevents an attempt: it is false on a plant network that has no internet access.
 * Returns the function that stops the scheduler.
 */
export function startSyncScheduler(context: SyncContext, engine: SyncEngine): () => void {
  const { network, syncStore } = context;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleNextSync(): void {
    const { lastError, photoCount, failedPhotoCount } = syncStore.getState();
    failureCount = lastError === null ? 0 : failureCount + 1;
    let delayMs = photoCount > failedPhotoCount ? PHOTO_BACKOFF.initialDelayMs : SYNC_INTERVAL_MS;
    if (failureCount > 0) {
      delayMs = computeJitteredRetryDelay(failureCount, SYNC_BACKOFF);
    }
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => void engine.sync(), delayMs);
  }

  const unsubscribeFromStatus = syncStore.subscribe((status, previousStatus) => {
    if (previousStatus.isSyncing && !status.isSyncing) {
      scheduleNextSync();
    }
  });
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    syncStore.setState({ isOnline });
    if (isOnline) {
      failureCount = 0;
      void engine.sync();
    }
  });
  void network.isOnline().then((isOnline) => syncStore.setState({ isOnline }));
  void engine.sync();

  return () => {
    unsubscribeFromStatus();
    unsubscribeFromNetwork();
    clearTimeout(timeoutId);
  };
}
