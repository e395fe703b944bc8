import { eq, inArray, sql } from "drizzle-orm";

import { unwrapChangedResponse } from "@/lib/api/client";
import type { OpenSummary } from "@/lib/api/types";
import { type Executor, splitIntoChunks } from "@/lib/database/database";
import { openSummaries } from "@/lib/database/schema";
import { readMetadata, writeMetadata } from "@/lib/database/sync-metadata";
import type { OutboxEntry } from "@/lib/hazards/types";

import { type SyncContext, writeRecords } from "./context";
import { readOutbox } from "./outbox";

function getConfirmedHazardIds(entries: OutboxEntry[]): string[] {
  return entries.filter((entry) => entry.type === "confirm_hazard").map((entry) => entry.hazardId);
}

/** `confirmedByMe` includes confirmations that are not sent yet. */
export async function listOpenSummaries(
  executor: Executor,
  zoneId: string,
): Promise<OpenSummary[]> {
  const rows = await executor.select().from(openSummaries).where(eq(openSummaries.zoneId, zoneId));
  const hazardIds = rows.map((row) => row.id);
  const confirmedIds = getConfirmedHazardIds(await readOutbox(executor, hazardIds));
  return rows.map(({ id, data }) => ({
    ...data,
    confirmedByMe: data.confirmedByMe || confirmedIds.includes(id),
  }));
}

/** Keeps a confirmation visible between its acceptance and the next refresh. */
export async function markSummariesConfirmed(
  executor: Executor,
  acceptedEntries: OutboxEntry[],
): Promise<void> {
  await executor
    .update(openSummaries)
    .set({ data: sql`json_set(${openSummaries.data}, '$.confirmedByMe', json('true'))` })
    .where(inArray(openSummaries.id, getConfirmedHazardIds(acceptedEntries)));
}

export async function replaceOpenSummaries(
  executor: Executor,
  summaries: OpenSummary[],
  etag: string | null,
): Promise<void> {
  await executor.delete(openSummaries);
  for (const chunk of splitIntoChunks(summaries)) {
    await executor
      .insert(openSummaries)
      .values(chunk.map((summary) => ({ id: summary.id, zoneId: summary.zoneId, data: summary })));
  }
  await writeMetadata(executor, "openSummariesEtag", etag);
}

export async function refreshOpenSummaries(context: SyncContext): Promise<void> {
  const etag = await context.database.read((executor) =>
    readMetadata(executor, "openSummariesEtag"),
  );
  const request = context.api.client.GET("/sync/open-summaries", {
    headers: { "If-None-Match": etag },
  });
  const body = await unwrapChangedResponse(request);
  if (body !== null) {
    await writeRecords(context, (executor) =>
      replaceOpenSummaries(executor, body.data.summaries, body.etag),
    );
  }
}
