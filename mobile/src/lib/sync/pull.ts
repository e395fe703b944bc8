import { unwrapResponse } from "@/lib/api/client";
import { NetworkError } from "@/lib/api/errors";
import type { PullResponse } from "@/lib/api/types";
import type { Executor } from "@/lib/database/database";
import { readMetadata, writeMetadata } from "@/lib/database/sync-metadata";
import { deleteHazards, markHazardsStale, storeServerHazards } from "@/lib/hazards/hazard-store";

import type { SyncContext } from "./context";
import { finishFullPull } from "./full-pull";

export interface PullOutcome {
  hasChanges: boolean;
  /** The server restarted the pull, because the user's scope or its own epoch changed. */
  wasReset: boolean;
}

async function fetchPage(context: SyncContext, cursor: string | null): Promise<PullResponse> {
  const page = await unwrapResponse(
    context.api.client.GET("/sync/pull", { params: { query: { since: cursor ?? undefined } } }),
  );
  if (!Array.isArray(page?.hazards)) {
    throw new NetworkError("Pull response has no hazards array");
  }
  return page;
}

/** Stores a page with its cursor, and returns whether any hazard changed. */
async function storePage(
  context: SyncContext,
  executor: Executor,
  page: PullResponse,
): Promise<boolean> {
  // Such a page is already the first one of the full pull.
  if (page.resetRequired) {
    await markHazardsStale(executor);
  }
  await deleteHazards(executor, page.removedHazardIds);
  await storeServerHazards(executor, context.viewerStore.getState(), page.hazards);
  await writeMetadata(executor, "cursor", page.cursor);
  await writeMetadata(executor, "serverTime", page.serverTime);
  return page.hazards.length + page.removedHazardIds.length > 0;
}

/** Pulls until the phone is up to date. An interrupted pull resumes at its last stored page. */
export async function pullHazards(context: SyncContext): Promise<PullOutcome> {
  const { database, syncStore } = context;
  const outcome: PullOutcome = { hasChanges: false, wasReset: false };

  async function applyPage(page: PullResponse): Promise<void> {
    outcome.wasReset ||= page.resetRequired;
    if (await database.write((executor) => storePage(context, executor, page))) {
      outcome.hasChanges = true;
      context.notifyChange("records");
    }
  }

  try {
    const cursor = await database.read((executor) => readMetadata(executor, "cursor"));
    let page = await fetchPage(context, cursor);
    let receivedCount = 0;
    while (page.hasMore) {
      receivedCount += page.hazards.length;
      const totalCount = receivedCount + page.remainingCount;
      syncStore.setState({ pullProgress: { receivedCount, totalCount } });
      // The next page downloads while this one is stored.
      [page] = await Promise.all([fetchPage(context, page.cursor), applyPage(page)]);
    }
    await applyPage(page);
    outcome.hasChanges = (await finishFullPull(context)) || outcome.hasChanges;
    return outcome;
  } finally {
    syncStore.setState({ pullProgress: null });
  }
}
