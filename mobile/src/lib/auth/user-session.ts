import { AuthorizedApi, type SessionEndCode } from "@/lib/api/authorized-api";
import type { CurrentUser } from "@/lib/api/types";
import { Database } from "@/lib/database/database";
import { readMetadata, writeMetadata } from "@/lib/database/sync-metadata";
import { UserCache } from "@/lib/database/user-cache";
import { deleteSyncedHazards, markHazardsStale } from "@/lib/hazards/hazard-store";
import { evictPhotoFiles } from "@/lib/photos/photo-files";
import { createSyncStore } from "@/lib/state/sync-store";
import { createViewerStore } from "@/lib/state/viewer-store";
import type { ChangeTopic, SyncContext } from "@/lib/sync/context";
import { replaceOpenSummaries } from "@/lib/sync/open-summaries";
import { countUnsent } from "@/lib/sync/outbox";
import { readStoredReference } from "@/lib/sync/reference";
import { SyncEngine } from "@/lib/sync/sync-engine";
import type { PlatformServices } from "@/platform/services";

import { TokenStore } from "./token-store";

export type SessionServices = Pick<
  PlatformServices,
  | "apiUrl"
  | "fetch"
  | "openDatabase"
  | "secureStore"
  | "keyValueStore"
  | "files"
  | "network"
  | "crashReporter"
>;

export interface SessionDependencies {
  services: SessionServices;
  getDeviceTime: () => number;
  createId: () => string;
}

/** One signed-in user's database, caches, API client and sync engine. */
export interface UserSession extends SyncContext {
  engine: SyncEngine;
  tokenStore: TokenStore;
  /** Returns the function that removes `listener`. */
  subscribeToChanges: (listener: (topic: ChangeTopic) => void) => () => void;
}

/** Uses neither the network nor the keychain, so a launch waits for neither. */
export async function openUserSession(
  { services, getDeviceTime, createId }: SessionDependencies,
  user: CurrentUser,
  onSessionEnded: (code: SessionEndCode) => void,
): Promise<UserSession> {
  const cache = new UserCache(services.keyValueStore, user.id);
  const [database, reference] = await Promise.all([
    Database.open(services.openDatabase, `cordon-${user.id}.db`),
    // An unreadable cache is fetched again; it must not lock the user out of their outbox.
    readStoredReference(cache).catch(() => null),
  ]);
  const syncStore = await database.read(async (executor) =>
    createSyncStore(await countUnsent(executor), await readMetadata(executor, "lastSyncedAt")),
  );
  const tokenStore = new TokenStore(services.secureStore, user.id);
  const listeners = new Set<(topic: ChangeTopic) => void>();
  const context: SyncContext = {
    api: new AuthorizedApi({ ...services, tokenStore, onSessionEnded }),
    database,
    cache,
    files: services.files,
    network: services.network,
    crashReporter: services.crashReporter,
    viewerStore: createViewerStore({ user, reference }),
    syncStore,
    getDeviceTime,
    createId,
    notifyChange: (topic) => listeners.forEach((listener) => listener(topic)),
  };
  return {
    ...context,
    engine: new SyncEngine(context),
    tokenStore,
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Removes what the server has. Unsent changes, drafts and their photos stay for this user. */
export async function removeSyncedData(session: UserSession): Promise<void> {
  await session.database.write(async (executor) => {
    await deleteSyncedHazards(executor);
    await markHazardsStale(executor);
    await writeMetadata(executor, "cursor", null);
    await replaceOpenSummaries(executor, [], null);
    await writeMetadata(executor, "lastSyncedAt", null);
  });
  await evictPhotoFiles(session, { full: 0, thumbnail: 0 });
  await session.cache.clear();
}
