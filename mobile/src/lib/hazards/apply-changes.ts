/** Shows the expected effect of unsent changes. The server's own result later replaces it. */
import type { CurrentUser, Hazard, HazardEvent } from "../api/types";
import type { Viewer } from "../state/viewer-store";
import type { NewEntry } from "../sync/outbox";
import { type ChangeType, getChangePhotos, getChangeText } from "./changes";
import { computeDueTimes, getAssigneeFields, getLocationFields } from "./reference-fields";
import type { LocalHazard, OutboxEntry, StoredHazard, SyncState } from "./types";
import { TRANSITIONS } from "./workflow";

const EVENT_TYPES: Record<ChangeType, HazardEvent["type"][]> = {
  create_hazard: ["reported"],
  review_hazard: ["reviewed", "assigned"],
  reject_hazard: ["rejected"],
  assign_hazard: ["assigned"],
  acknowledge_hazard: ["acknowledged"],
  add_action: ["action"],
  submit_for_validation: ["submitted"],
  return_hazard: ["returned"],
  close_hazard: ["closed"],
  record_first_response: ["first_response"],
  add_comment: [],
  confirm_hazard: [],
};

export function buildPendingEvents(
  entry: NewEntry,
  user: CurrentUser,
  assigneeName: string | null,
): HazardEvent[] {
  const hasNote = entry.type !== "create_hazard" && entry.type !== "add_action";
  return EVENT_TYPES[entry.type].map((type, index) => ({
    id: `${entry.id}:${type}`,
    type,
    actorId: user.id,
    actorName: user.name,
    note: (hasNote && index === 0 && getChangeText(entry)) || null,
    at: entry.occurredAt,
    receivedAt: entry.occurredAt,
    changes:
      type === "assigned" ? [{ field: "assignee", oldValue: null, newValue: assigneeName }] : [],
  }));
}

export function buildPendingPhotos(entry: NewEntry): Hazard["photos"] {
  return getChangePhotos(entry).map((photo) => ({ ...photo, uploaded: false }));
}

function getChangedFields(
  hazard: StoredHazard,
  entry: OutboxEntry,
  { user, reference }: Viewer,
): Partial<StoredHazard> {
  switch (entry.type) {
    case "review_hazard": {
      const { category, risk, riskNote, assigneeId, recurring, zoneId, likelihood, severity } =
        entry.payload;
      return {
        category,
        risk,
        riskNote: riskNote || null,
        recurring: recurring ?? hazard.recurring,
        likelihood: likelihood ?? null,
        severity: severity ?? null,
        ...getAssigneeFields(reference, assigneeId),
        ...(zoneId ? getLocationFields(reference, zoneId) : null),
        ...(risk === hazard.risk ? null : computeDueTimes(reference, risk, hazard.reportedAt)),
      };
    }
    case "assign_hazard":
      return getAssigneeFields(reference, entry.payload.assigneeId);
    case "acknowledge_hazard":
      return { acknowledgedAt: entry.occurredAt };
    case "add_action": {
      const { actionId, description, beforePhotoIds, afterPhotoIds, completedOn } = entry.payload;
      const action = {
        id: actionId,
        byUserId: user.id,
        byUserName: user.name,
        description,
        beforePhotoIds: beforePhotoIds ?? [],
        afterPhotoIds,
        completedOn,
        createdAt: entry.occurredAt,
        returnCount: hazard.returnCount,
        controlType: entry.payload.controlType ?? null,
        rootCause: entry.payload.rootCause || null,
      };
      return {
        actions: [...hazard.actions, action],
        photos: [...hazard.photos, ...buildPendingPhotos(entry)],
      };
    }
    case "return_hazard":
      return { returnCount: hazard.returnCount + 1 };
    case "close_hazard":
      return { closedAt: entry.occurredAt };
    case "add_comment": {
      const { id, occurredAt: at, payload } = entry;
      const comment = { id, authorId: user.id, authorName: user.name, text: payload.text, at };
      return { comments: [...hazard.comments, comment] };
    }
    default:
      return {};
  }
}

/** False when the server state already has the change, as after a lost response, or excludes it. */
function isApplicable(hazard: StoredHazard, entry: OutboxEntry, user: CurrentUser): boolean {
  const { from, versioned } = TRANSITIONS[entry.type];
  if (entry.type === "add_comment") {
    const isWaiting = entry.state === "pending" || entry.state === "held";
    return isWaiting && !hazard.comments.some((comment) => comment.id === entry.id);
  }
  if (entry.state !== "pending" || !from.includes(hazard.status)) {
    return false;
  }
  if (entry.type === "record_first_response") {
    return !hazard.events.some(
      ({ type, actorId, note }) =>
        type === "first_response" && actorId === user.id && note === entry.payload.note,
    );
  }
  return versioned && entry.version === hazard.version;
}

function applyChange(hazard: StoredHazard, entry: OutboxEntry, viewer: Viewer): StoredHazard {
  if (!isApplicable(hazard, entry, viewer.user)) {
    return hazard;
  }
  const { to, versioned } = TRANSITIONS[entry.type];
  const changedHazard = { ...hazard, ...getChangedFields(hazard, entry, viewer) };
  return {
    ...changedHazard,
    status: to ?? hazard.status,
    version: versioned ? hazard.version + 1 : hazard.version,
    events: [
      ...hazard.events,
      ...buildPendingEvents(entry, viewer.user, changedHazard.assigneeName),
    ],
  };
}

function getSyncState(entries: OutboxEntry[]): SyncState {
  for (const state of ["conflict", "refused"] as const) {
    if (entries.some((entry) => entry.state === state)) {
      return state;
    }
  }
  return entries.length > 0 ? "pending" : "synced";
}

export function applyPendingChanges(
  hazard: StoredHazard,
  outboxEntries: OutboxEntry[],
  viewer: Viewer,
): LocalHazard {
  return {
    ...outboxEntries.reduce((state, entry) => applyChange(state, entry, viewer), hazard),
    syncState: getSyncState(outboxEntries),
    outboxEntries,
  };
}
