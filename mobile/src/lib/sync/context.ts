import type { AuthorizedApi } from "@/lib/api/authorized-api";
import type { Database, Executor } from "@/lib/database/database";
import type { UserCache } from "@/lib/database/user-cache";
import type { SyncStore } from "@/lib/state/sync-store";
import type { ViewerStore } from "@/lib/state/viewer-store";
import type { CrashReporter } from "@/platform/crash-reporter";
import type { FileStore } from "@/platform/files";
import type { NetworkMonitor } from "@/platform/network";

import { countUnsent } from "./outbox";

/**
 * "records": hazards, outbox, photo uploads or summaries changed in SQLite.
 * "server": a sync brought changes or restored the connection, so online reads are out of date.
 */
export type ChangeTopic = "records" | "drafts" | "server";

/** Everything that the sync engine uses for one user. */
export interface SyncContext {
  api: AuthorizedApi;
  database: Database;
  cache: UserCache;
  files: FileStore;
  network: NetworkMonitor;
  crashReporter: CrashReporter;
  viewerStore: ViewerStore;
  syncStore: SyncStore;
  getDeviceTime: () => number;
  createId: () => string;
  notifyChange: (topic: ChangeTopic) => void;
}

/** Runs one transaction on the records, then publishes the new counts and the change. */
export async function writeRecords<Result>(
  context: SyncContext,
  runQueries: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  const { result, counts } = await context.database.write(async (executor) => ({
    result: await runQueries(executor),
    counts: await countUnsent(executor),
  }));
  context.syncStore.setState(counts);
  context.notifyChange("records");
  return result;
}
