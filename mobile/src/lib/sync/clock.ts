import type { Executor } from "@/lib/database/database";
import { readMetadata } from "@/lib/database/sync-metadata";

/** Returns the last server time that this phone saw, or 0 before the first sync. */
export async function readServerTime(executor: Executor): Promise<number> {
  const serverTime = await readMetadata(executor, "serverTime");
  return serverTime === null ? 0 : Date.parse(serverTime);
}

/** Stamps a change. A clock that was reset to the past would make a new report overdue at once. */
export async function createTimestamp(executor: Executor, deviceTime: number): Promise<string> {
  return new Date(Math.max(deviceTime, await readServerTime(executor))).toISOString();
}
