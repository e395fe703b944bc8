import type { Executor } from "@/lib/database/database";
import { deleteDraft } from "@/lib/database/drafts";
import { getChangeText } from "@/lib/hazards/changes";
import { deleteHazards, readHazards, updateListRows } from "@/lib/hazards/hazard-store";
import type { LocalHazard, OutboxEntry } from "@/lib/hazards/types";
import { isVersioned } from "@/lib/hazards/workflow";
import { getReportDraftKey } from "@/lib/report/report-draft";

import { readServerTime } from "./clock";
import { type SyncContext, writeRecords } from "./context";
import { deleteEntry, groupByHazard, hasFailed, markEntryFailed, readOutbox } from "./outbox";
import type { Resolution } from "./resolutions";
import { replaceEntry } from "./submit-change";

export interface OutboxGroup {
  hazardId: string;
  /** Null for a confirmation, and when the user may no longer see the hazard. */
  hazard: LocalHazard | null;
  entries: OutboxEntry[];
}

export function listOutboxGroups(context: SyncContext): Promise<OutboxGroup[]> {
  return context.database.read(async (executor) => {
    const entriesByHazard = groupByHazard(await readOutbox(executor));
    const viewer = context.viewerStore.getState();
    const hazards = await readHazards(executor, viewer, [...entriesByHazard.keys()]);
    const hazardsById = new Map(hazards.map((hazard) => [hazard.id, hazard]));
    return [...entriesByHazard].map(([hazardId, entries]) => ({
      hazardId,
      hazard: hazardsById.get(hazardId) ?? null,
      entries,
    }));
  });
}

/** The next held change assumed that `entry` would succeed, so the user decides about it too. */
async function failDependentEntry(
  executor: Executor,
  entry: OutboxEntry,
  laterEntries: OutboxEntry[],
): Promise<void> {
  const dependentEntry = laterEntries.find((laterEntry) => isVersioned(laterEntry.type));
  if (isVersioned(entry.type) && dependentEntry?.state === "held") {
    await markEntryFailed(executor, dependentEntry.id, {
      state: "conflict",
      error: { code: "version_conflict", message: `Change ${entry.id} was not applied` },
    });
  }
}

async function applyResolution(
  context: SyncContext,
  executor: Executor,
  entry: OutboxEntry,
  laterEntries: OutboxEntry[],
  resolution: Resolution,
): Promise<void> {
  const replacement = { ...entry, id: context.createId() };
  switch (resolution) {
    case "apply_again": {
      const [hazard] = await readHazards(executor, context.viewerStore.getState(), [
        entry.hazardId,
      ]);
      const isRebased = entry.type !== "create_hazard" && hazard !== undefined;
      const version = isRebased ? hazard.version : entry.version;
      return replaceEntry(context, executor, entry.id, { ...replacement, version });
    }
    case "resend_with_current_time": {
      // The device clock may still be wrong. The response that refused the change set this time.
      const occurredAt = new Date(await readServerTime(executor)).toISOString();
      return replaceEntry(context, executor, entry.id, { ...replacement, occurredAt });
    }
    case "post_as_comment":
      await replaceEntry(context, executor, entry.id, {
        ...replacement,
        type: "add_comment",
        payload: { text: getChangeText(entry) },
      });
      return failDependentEntry(executor, entry, laterEntries);
    case "discard":
      await deleteEntry(executor, entry.id);
      if (entry.type !== "create_hazard") {
        return failDependentEntry(executor, entry, laterEntries);
      }
      for (const laterEntry of laterEntries) {
        await deleteEntry(executor, laterEntry.id);
      }
      return deleteHazards(executor, [entry.hazardId]);
  }
}

/** Does nothing when the change is no longer in conflict or refused, as after a double tap. */
export async function resolveChange(
  context: SyncContext,
  changeId: string,
  resolution: Resolution,
): Promise<void> {
  await writeRecords(context, async (executor) => {
    const entries = await readOutbox(executor);
    const entry = entries.find((candidate) => candidate.id === changeId);
    if (entry === undefined || !hasFailed(entry)) {
      return;
    }
    const laterEntries = entries
      .slice(entries.indexOf(entry) + 1)
      .filter((candidate) => candidate.hazardId === entry.hazardId);
    await applyResolution(context, executor, entry, laterEntries, resolution);
    await updateListRows(executor, context.viewerStore.getState(), [entry.hazardId]);
    // The report is on its way as it was. Its unfinished correction would create it a second time.
    if (entry.type === "create_hazard" && resolution !== "discard") {
      await deleteDraft(executor, getReportDraftKey(entry.hazardId));
    }
  });
  context.notifyChange("drafts");
}
