import { and, eq, inArray, min } from "drizzle-orm";

import { unwrapResponse } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { Executor } from "@/lib/database/database";
import { hazards, outbox, photoUploads } from "@/lib/database/schema";
import { deleteHazards, updateListRows } from "@/lib/hazards/hazard-store";
import type { StoredHazard } from "@/lib/hazards/types";

import { type SyncContext, writeRecords } from "./context";
import { writeEntry } from "./submit-change";

const isStale = eq(hazards.isStale, true);

async function isAbsentFromServer({ api }: SyncContext, hazardId: string): Promise<boolean> {
  try {
    await unwrapResponse(api.client.GET("/hazards/{id}", { params: { path: { id: hazardId } } }));
    return false;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) {
      return true;
    }
    throw error;
  }
}

/**
 * A reporter can always open their own report, so a 404 means that a restored backup lacks it.
 * Only the phone that made a report resends it: the user's other phones would duplicate it.
 */
async function findLostReports(context: SyncContext): Promise<StoredHazard[]> {
  const rows = await context.database.read((executor) =>
    executor
      .select({ data: hazards.data })
      .from(hazards)
      .where(and(isStale, eq(hazards.isReportedHere, true))),
  );
  const lostReports: StoredHazard[] = [];
  for (const { data: hazard } of rows) {
    if (await isAbsentFromServer(context, hazard.id)) {
      lostReports.push(hazard);
    }
  }
  return lostReports;
}

/** Queues the report as it was first made, ahead of the changes that depend on it. */
async function requeueReport(context: SyncContext, executor: Executor, hazard: StoredHazard) {
  const { id: hazardId, zoneId, category, reportedRisk: risk, description, photoIds } = hazard;
  await executor.delete(photoUploads).where(inArray(photoUploads.id, photoIds));
  const [firstRow] = await executor.select({ position: min(outbox.position) }).from(outbox);
  await writeEntry(
    context,
    executor,
    {
      id: context.createId(),
      type: "create_hazard",
      hazardId,
      version: 0,
      occurredAt: hazard.reportedAt,
      payload: { zoneId, category, risk, description, photoIds, confidential: hazard.confidential },
    },
    (firstRow?.position ?? 0) - 1,
  );
  await updateListRows(executor, context.viewerStore.getState(), [hazardId]);
}

/** Deletes the hazards that a full pull did not bring. Returns whether there were any. */
export async function finishFullPull(context: SyncContext): Promise<boolean> {
  const readStaleIds = async (executor: Executor) =>
    (await executor.select({ id: hazards.id }).from(hazards).where(isStale)).map((row) => row.id);
  if ((await context.database.read(readStaleIds)).length === 0) {
    return false;
  }
  const lostReports = await findLostReports(context);
  await writeRecords(context, async (executor) => {
    await deleteHazards(executor, await readStaleIds(executor));
    for (const hazard of lostReports) {
      await requeueReport(context, executor, hazard);
    }
  });
  return true;
}
