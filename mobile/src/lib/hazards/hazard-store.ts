import { and, inArray, isNotNull, lt, notInArray, sql } from "drizzle-orm";

import type { Hazard } from "@/lib/api/types";
import { type Executor, splitIntoChunks } from "@/lib/database/database";
import { hazards, listItems, outbox, photoUploads } from "@/lib/database/schema";
import type { Viewer } from "@/lib/state/viewer-store";
import { groupByHazard, readOutbox } from "@/lib/sync/outbox";

import { applyPendingChanges } from "./apply-changes";
import { toHazardListItem } from "./list-item";
import { normalizeSearchText, parseReferenceNumber } from "./text";
import { getActiveTimer } from "./timers";
import type { LocalHazard, StoredHazard } from "./types";
import { isOpenStatus } from "./workflow";

const hasServerCopy = isNotNull(hazards.revision);

function buildListRow(hazard: LocalHazard): typeof listItems.$inferInsert {
  const finishedAt = hazard.closedAt ?? hazard.events.at(-1)?.receivedAt ?? hazard.reportedAt;
  return {
    ...hazard,
    referenceNumber: parseReferenceNumber(hazard.refNo ?? ""),
    reportedAt: Date.parse(hazard.reportedAt),
    nextDueAt: Date.parse(getActiveTimer(hazard, 0)?.dueAt ?? hazard.closeDueAt),
    finishedAt: isOpenStatus(hazard.status) ? null : Date.parse(finishedAt),
    searchText: normalizeSearchText(`${hazard.description} ${hazard.zoneName}`),
    item: toHazardListItem(hazard),
  };
}

async function applyOutbox(
  executor: Executor,
  viewer: Viewer,
  storedHazards: StoredHazard[],
): Promise<LocalHazard[]> {
  const hazardIds = storedHazards.map((hazard) => hazard.id);
  const entriesByHazard = groupByHazard(await readOutbox(executor, hazardIds));
  return storedHazards.map((hazard) =>
    applyPendingChanges(hazard, entriesByHazard.get(hazard.id) ?? [], viewer),
  );
}

async function writeListRows(executor: Executor, localHazards: LocalHazard[]): Promise<void> {
  for (const chunk of splitIntoChunks(localHazards)) {
    const hazardIds = chunk.map((hazard) => hazard.id);
    await executor.delete(listItems).where(inArray(listItems.id, hazardIds));
    await executor.insert(listItems).values(chunk.map(buildListRow));
  }
}

/** Leaves out the ids that are not on the phone. */
export async function readHazards(
  executor: Executor,
  viewer: Viewer,
  hazardIds: string[],
): Promise<LocalHazard[]> {
  const rows = await executor
    .select({ data: hazards.data })
    .from(hazards)
    .where(inArray(hazards.id, hazardIds));
  return applyOutbox(
    executor,
    viewer,
    rows.map((row) => row.data),
  );
}

/**
 * Call it in every transaction that changes the outbox entries of `hazardIds`. Returns the hazards
 * as they are now.
 */
export async function updateListRows(
  executor: Executor,
  viewer: Viewer,
  hazardIds: string[],
): Promise<LocalHazard[]> {
  const localHazards = await readHazards(executor, viewer, hazardIds);
  await writeListRows(executor, localHazards);
  return localHazards;
}

/** Stores each hazard unless the phone has a newer copy: responses can arrive out of order. */
export async function storeServerHazards(
  executor: Executor,
  viewer: Viewer,
  serverHazards: Hazard[],
): Promise<void> {
  for (const chunk of splitIntoChunks(serverHazards)) {
    const storedRows = await executor
      .insert(hazards)
      .values(chunk.map((hazard) => ({ id: hazard.id, revision: hazard.revision, data: hazard })))
      .onConflictDoUpdate({
        target: hazards.id,
        set: { revision: sql`excluded.revision`, data: sql`excluded.data`, isStale: false },
        setWhere: sql`${hazards.isStale} or excluded.revision >= coalesce(${hazards.revision}, 0)`,
      })
      .returning({ id: hazards.id });
    const storedIds = new Set(storedRows.map((row) => row.id));
    const storedHazards = chunk.filter((hazard) => storedIds.has(hazard.id));
    await writeListRows(executor, await applyOutbox(executor, viewer, storedHazards));
  }
}

/** Stores the initial state of a report, or replaces it when the report is corrected. */
export async function storeUnsentHazard(executor: Executor, hazard: StoredHazard): Promise<void> {
  await executor
    .insert(hazards)
    .values({ id: hazard.id, isReportedHere: true, data: hazard })
    .onConflictDoUpdate({ target: hazards.id, set: { data: hazard } });
}

/** Leaves the hazards' outbox entries in place. */
export async function deleteHazards(executor: Executor, hazardIds: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(hazardIds)) {
    await executor.delete(hazards).where(inArray(hazards.id, chunk));
    await executor.delete(listItems).where(inArray(listItems.id, chunk));
  }
}

/** Starts a full pull. The hazards stay readable until `finishFullPull` ends it. */
export async function markHazardsStale(executor: Executor): Promise<void> {
  await executor.update(hazards).set({ isStale: true }).where(hasServerCopy);
}

/** Deletes the hazards with nothing left to send; with `finishedBefore`, only those finished by then. */
export async function deleteSyncedHazards(
  executor: Executor,
  finishedBefore?: number,
): Promise<void> {
  const rows = await executor
    .select({ id: listItems.id })
    .from(listItems)
    .where(
      and(
        finishedBefore === undefined ? undefined : lt(listItems.finishedAt, finishedBefore),
        notInArray(listItems.id, executor.select({ id: outbox.hazardId }).from(outbox)),
        notInArray(listItems.id, executor.select({ id: photoUploads.hazardId }).from(photoUploads)),
      ),
    );
  await deleteHazards(
    executor,
    rows.map((row) => row.id),
  );
}
