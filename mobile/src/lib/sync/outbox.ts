import { countDistinct, count, eq, inArray, ne, sql } from "drizzle-orm";

import type { Executor } from "@/lib/database/database";
import { outbox, photoUploads } from "@/lib/database/schema";
import { type Change, getChangePhotos } from "@/lib/hazards/changes";
import type { OutboxEntry } from "@/lib/hazards/types";
import { isVersioned } from "@/lib/hazards/workflow";
import type { UnsentCounts } from "@/lib/state/sync-store";

export type NewEntry = Change & Pick<OutboxEntry, "id" | "hazardId" | "version" | "occurredAt">;

export function hasFailed(entry: OutboxEntry): boolean {
  return entry.state === "conflict" || entry.state === "refused";
}

/**
 * Returns entries in queue order, of all hazards or of `hazardIds`. "held" is derived here and
 * never stored, so it also covers entries added after a failure and ends with that failure.
 */
export async function readOutbox(executor: Executor, hazardIds?: string[]): Promise<OutboxEntry[]> {
  const rows = await executor
    .select()
    .from(outbox)
    .where(hazardIds && inArray(outbox.hazardId, hazardIds))
    .orderBy(outbox.position);

  const failedHazardIds = new Set<string>();
  const uncreatedHazardIds = new Set<string>();
  return rows.map(({ id, hazardId, version, occurredAt, change, state, error }) => {
    const entry: OutboxEntry = { ...change, id, hazardId, version, occurredAt, state, error };
    if (hasFailed(entry)) {
      failedHazardIds.add(hazardId);
      if (entry.type === "create_hazard") {
        uncreatedHazardIds.add(hazardId);
      }
    } else if ((isVersioned(entry.type) ? failedHazardIds : uncreatedHazardIds).has(hazardId)) {
      entry.state = "held";
    }
    return entry;
  });
}

export function groupByHazard(entries: OutboxEntry[]): Map<string, OutboxEntry[]> {
  const entriesByHazard = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    entriesByHazard.set(entry.hazardId, [...(entriesByHazard.get(entry.hazardId) ?? []), entry]);
  }
  return entriesByHazard;
}

/** Adds `entry` and the upload rows of its photos, at the end of the queue or at `position`. */
export async function insertEntry(
  executor: Executor,
  entry: NewEntry,
  position?: number,
): Promise<void> {
  const { id, hazardId, version, occurredAt } = entry;
  const change = { type: entry.type, payload: entry.payload } as Change;
  await executor.insert(outbox).values({ position, id, hazardId, version, occurredAt, change });
  const photos = getChangePhotos(change);
  if (photos.length > 0) {
    await executor
      .insert(photoUploads)
      .values(photos.map((photo) => ({ ...photo, hazardId, changeId: id })));
  }
}

/** Removes an entry that the server did not accept, and returns its position in the queue. */
export async function deleteEntry(executor: Executor, changeId: string): Promise<number> {
  await executor.delete(photoUploads).where(eq(photoUploads.changeId, changeId));
  const [row] = await executor
    .delete(outbox)
    .where(eq(outbox.id, changeId))
    .returning({ position: outbox.position });
  if (row === undefined) {
    throw new Error(`Outbox has no entry with changeId ${changeId}`);
  }
  return row.position;
}

/** Removes entries that the server accepted, and releases their photos for upload. */
export async function markEntriesAccepted(executor: Executor, changeIds: string[]): Promise<void> {
  await executor.delete(outbox).where(inArray(outbox.id, changeIds));
  await executor
    .update(photoUploads)
    .set({ state: "queued" })
    .where(inArray(photoUploads.changeId, changeIds));
}

export async function markEntryFailed(
  executor: Executor,
  changeId: string,
  failure: { state: "conflict" | "refused"; error: OutboxEntry["error"] },
): Promise<void> {
  await executor.update(outbox).set(failure).where(eq(outbox.id, changeId));
}

export async function countUnsent(executor: Executor): Promise<UnsentCounts> {
  const [changeCounts] = await executor
    .select({
      unsentCount: countDistinct(outbox.hazardId),
      attentionCount: countDistinct(
        sql`case when ${ne(outbox.state, "pending")} then ${outbox.hazardId} end`,
      ),
    })
    .from(outbox);
  const [photoCounts] = await executor
    .select({
      photoCount: count(),
      failedPhotoCount: count(
        sql`case when ${inArray(photoUploads.state, ["failed", "missing"])} then 1 end`,
      ),
    })
    .from(photoUploads);
  return { ...changeCounts!, ...photoCounts! };
}

/** Counts the hazards with an unsent change or an unsent photo. */
export async function countUnsentHazards(executor: Executor): Promise<number> {
  const rows = await executor
    .select({ hazardId: outbox.hazardId })
    .from(outbox)
    .union(executor.select({ hazardId: photoUploads.hazardId }).from(photoUploads));
  return rows.length;
}
