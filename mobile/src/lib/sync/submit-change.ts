import { deleteDraft } from "@/lib/database/drafts";
import { type Change, sanitizeChange } from "@/lib/hazards/changes";
import { readHazards, storeUnsentHazard, updateListRows } from "@/lib/hazards/hazard-store";
import type { LocalHazard } from "@/lib/hazards/types";
import { buildUnsentHazard } from "@/lib/hazards/unsent-hazard";
import type { Executor } from "@/lib/database/database";
import { isVersioned } from "@/lib/hazards/workflow";

import { createTimestamp } from "./clock";
import { type SyncContext, writeRecords } from "./context";
import { deleteEntry, hasFailed, insertEntry, type NewEntry, readOutbox } from "./outbox";

export type ChangeSubmission = Change & {
  hazardId: string;
  /** The hazard version that the user saw. Defaults to the one that the phone shows now. */
  version?: number;
  /** The draft to delete in the same transaction. */
  draftKey?: string;
  /** The refused or conflicting change that this one corrects. */
  replacesChangeId?: string;
};

export async function writeEntry(
  context: SyncContext,
  executor: Executor,
  entry: NewEntry,
  position?: number,
): Promise<void> {
  await insertEntry(executor, entry, position);
  if (entry.type === "create_hazard") {
    await storeUnsentHazard(executor, buildUnsentHazard(entry, context.viewerStore.getState()));
  }
}

/**
 * Puts `replacement` at the position of the failed change `changeId`, and rebases the versioned
 * entries that were held behind it. An entry is immutable, so each rebased one gets a new id.
 */
export async function replaceEntry(
  context: SyncContext,
  executor: Executor,
  changeId: string,
  replacement: NewEntry,
): Promise<void> {
  const entries = await readOutbox(executor, [replacement.hazardId]);
  const index = entries.findIndex((entry) => entry.id === changeId && hasFailed(entry));
  if (index === -1) {
    throw new Error(`Outbox has no failed entry with changeId ${changeId}`);
  }
  await writeEntry(context, executor, replacement, await deleteEntry(executor, changeId));
  if (!isVersioned(replacement.type)) {
    return;
  }
  const laterEntries = entries.slice(index + 1).filter((entry) => isVersioned(entry.type));
  for (const [offset, entry] of laterEntries.entries()) {
    const version = replacement.version + 1 + offset;
    if (entry.state === "held" && entry.version !== version) {
      const position = await deleteEntry(executor, entry.id);
      await insertEntry(executor, { ...entry, id: context.createId(), version }, position);
    }
  }
}

async function resolveVersion(
  context: SyncContext,
  executor: Executor,
  submission: ChangeSubmission,
): Promise<number> {
  if (submission.type === "create_hazard" || !isVersioned(submission.type)) {
    return 0;
  }
  const viewer = context.viewerStore.getState();
  const [hazard] = await readHazards(executor, viewer, [submission.hazardId]);
  // A hazard that a pull has just removed has no version. The change is kept, and then refused.
  return submission.version ?? hazard?.version ?? 0;
}

/**
 * Saves a change, its photo rows and its effect on the lists in one transaction. Returns the
 * changed hazard, unless it is not on the phone.
 */
export async function submitChange(
  context: SyncContext,
  submission: ChangeSubmission,
): Promise<LocalHazard | undefined> {
  const { hazardId, draftKey, replacesChangeId } = submission;
  const [hazard] = await writeRecords(context, async (executor) => {
    const entry: NewEntry = {
      ...sanitizeChange(submission),
      id: context.createId(),
      hazardId,
      version: await resolveVersion(context, executor, submission),
      occurredAt: await createTimestamp(executor, context.getDeviceTime()),
    };
    const entries = await readOutbox(executor, [hazardId]);
    // A correction keeps its draft open for a while; the user may have discarded the original.
    const replacedEntry = entries.find((candidate) => candidate.id === replacesChangeId);
    if (replacedEntry === undefined) {
      await writeEntry(context, executor, entry);
    } else {
      // Correcting the text must not restart the timers of a report.
      const occurredAt = [replacedEntry.occurredAt, entry.occurredAt].sort()[0]!;
      await replaceEntry(context, executor, replacedEntry.id, { ...entry, occurredAt });
    }
    if (draftKey !== undefined) {
      await deleteDraft(executor, draftKey);
    }
    return updateListRows(executor, context.viewerStore.getState(), [hazardId]);
  });
  if (draftKey !== undefined) {
    context.notifyChange("drafts");
  }
  return hazard;
}
