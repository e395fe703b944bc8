import { awaitResponse, unwrapResponse } from "@/lib/api/client";
import { ApiError, NetworkError } from "@/lib/api/errors";
import type { PushResponse, PushResult } from "@/lib/api/types";
import type { Executor } from "@/lib/database/database";
import { writeMetadata } from "@/lib/database/sync-metadata";
import { storeServerHazards, updateListRows } from "@/lib/hazards/hazard-store";
import type { OutboxEntry } from "@/lib/hazards/types";
import { LIMITS } from "@/lib/hazards/workflow";

import { type SyncContext, writeRecords } from "./context";
import { markSummariesConfirmed } from "./open-summaries";
import { markEntriesAccepted, markEntryFailed, readOutbox } from "./outbox";
import { selectBatch, toRequestChange } from "./push-batch";

const REFUSAL_STATUSES = [400, 403, 404, 413, 422];
const BATCH_REFUSAL_STATUSES = [400, 413, 422];

function isPushResponse(body: unknown): body is PushResponse {
  return Array.isArray((body as Partial<PushResponse> | null | undefined)?.results);
}

async function sendBatch(context: SyncContext, batch: OutboxEntry[]): Promise<PushResponse> {
  const result = await awaitResponse(
    context.api.client.POST("/sync/push", { body: { changes: batch.map(toRequestChange) } }),
  );
  // The HTTP status is that of the first failed change; the body still has every result.
  const body = isPushResponse(result.error) ? result.error : await unwrapResponse(result);
  if (!isPushResponse(body)) {
    throw new NetworkError("Push response has no results array");
  }
  return body;
}

/** Stores the results, and returns the ids of the hazards whose next change got no final result. */
async function storeResults(
  context: SyncContext,
  executor: Executor,
  batch: OutboxEntry[],
  results: PushResult[],
): Promise<string[]> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const acceptedEntries: OutboxEntry[] = [];
  const failedHazardIds = new Set<string>();
  const postponedHazardIds: string[] = [];

  for (const entry of batch) {
    const { status = 0, error = null } = resultsById.get(entry.id) ?? {};
    if (status === 200) {
      acceptedEntries.push(entry);
      continue;
    }
    // Later failures of a hazard may be caused by its first one. They are held or sent again.
    if (failedHazardIds.has(entry.hazardId)) {
      continue;
    }
    failedHazardIds.add(entry.hazardId);
    if (status === 409) {
      await markEntryFailed(executor, entry.id, { state: "conflict", error });
    } else if (REFUSAL_STATUSES.includes(status)) {
      await markEntryFailed(executor, entry.id, { state: "refused", error });
    } else {
      postponedHazardIds.push(entry.hazardId);
    }
  }

  await markEntriesAccepted(
    executor,
    acceptedEntries.map((entry) => entry.id),
  );
  await markSummariesConfirmed(executor, acceptedEntries);
  const viewer = context.viewerStore.getState();
  // Each result of a hazard carries the same state: the one after the whole batch.
  const hazardsById = new Map(
    results.flatMap(({ hazard }) => (hazard ? [[hazard.id, hazard]] : [])),
  );
  await storeServerHazards(executor, viewer, [...hazardsById.values()]);
  await updateListRows(executor, viewer, [...new Set(batch.map((entry) => entry.hazardId))]);
  return postponedHazardIds;
}

async function pushBatch(context: SyncContext, batch: OutboxEntry[]): Promise<string[]> {
  const { results, serverTime } = await sendBatch(context, batch);
  return writeRecords(context, async (executor) => {
    await writeMetadata(executor, "serverTime", serverTime);
    return storeResults(context, executor, batch, results);
  });
}

/**
 * Sends the pending changes in order. An entry leaves the outbox only on a result that names its id.
 * When the server fails on a change, the other hazards are sent first and then this rejects.
 */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const postponedHazardIds = new Set<string>();
  let maxChangeCount = LIMITS.maxPushChanges;
  for (;;) {
    const entries = await context.database.read((executor) => readOutbox(executor));
    const batch = selectBatch(
      entries.filter(
        ({ state, hazardId }) => state === "pending" && !postponedHazardIds.has(hazardId),
      ),
      maxChangeCount,
    );
    const [firstEntry] = batch;
    if (firstEntry === undefined) {
      break;
    }
    try {
      (await pushBatch(context, batch)).forEach((hazardId) => postponedHazardIds.add(hazardId));
    } catch (error) {
      if (!(error instanceof ApiError && BATCH_REFUSAL_STATUSES.includes(error.status))) {
        throw error;
      }
      // The request was refused as a whole. Halving isolates the change that caused it.
      if (batch.length > 1) {
        maxChangeCount = Math.ceil(batch.length / 2);
        continue;
      }
      const { status, code, message, fields } = error;
      const result = { id: firstEntry.id, status, error: { code, message, fields } };
      await writeRecords(context, (executor) => storeResults(context, executor, batch, [result]));
      maxChangeCount = LIMITS.maxPushChanges;
    }
  }
  if (postponedHazardIds.size > 0) {
    throw new Error(
      `Push got no final result for the changes of ${postponedHazardIds.size} hazards`,
    );
  }
}
