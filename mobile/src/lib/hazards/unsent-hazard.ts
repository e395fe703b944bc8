import type { Viewer } from "../state/viewer-store";
import type { NewEntry } from "../sync/outbox";
import { buildPendingEvents, buildPendingPhotos } from "./apply-changes";
import { computeDueTimes, getLocationFields } from "./reference-fields";
import type { StoredHazard } from "./types";

/** Builds the state that the server will give a new report, apart from its number. */
export function buildUnsentHazard(
  entry: Extract<NewEntry, { type: "create_hazard" }>,
  { user, reference }: Viewer,
): StoredHazard {
  const { zoneId, category, risk, description, photoIds, confidential = false } = entry.payload;
  const dueTimes = computeDueTimes(reference, risk, entry.occurredAt);
  if (dueTimes === null) {
    throw new Error(`Reference lists have no SLA setting for risk ${risk}`);
  }
  return {
    id: entry.hazardId,
    refNo: null,
    version: 1,
    revision: 0,
    status: "Reported",
    category,
    risk,
    reportedRisk: risk,
    description,
    photoIds,
    ...getLocationFields(reference, zoneId),
    reporterId: user.id,
    reporterName: user.name,
    confidential,
    assigneeId: null,
    assigneeName: null,
    recurring: false,
    riskNote: null,
    likelihood: null,
    severity: null,
    reportedAt: entry.occurredAt,
    receivedAt: null,
    acknowledgedAt: null,
    ...dueTimes,
    closedAt: null,
    escalationLevel: 0,
    returnCount: 0,
    confirmationCount: 0,
    duplicateOfRefNo: null,
    adminMayValidate: false,
    actions: [],
    events: buildPendingEvents(entry, user, null),
    comments: [],
    photos: buildPendingPhotos(entry),
    earlierFixes: [],
  };
}
