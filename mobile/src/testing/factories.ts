import { addHours } from "date-fns/addHours";

import type { CurrentUser, Hazard, HazardAction, HazardEvent, Reference } from "@/lib/api/types";
import type { ChangePayloads } from "@/lib/hazards/changes";
import type { LocalHazard } from "@/lib/hazards/types";

let hazardCount = 0;

/** A reporter of the plant in `buildReference`. */
export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: "user-reporter",
    name: "Ana Reyes",
    email: "ana@example.com",
    phone: "",
    roles: ["reporter"],
    plantIds: ["plant-1"],
    zoneIds: [],
    hodUserId: null,
    active: true,
    pushEnabled: true,
    language: "en",
    ...overrides,
  };
}

/** The in-charge of "zone-1". */
export function buildAssignee(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return buildUser({
    id: "user-assignee",
    name: "Luis Ortega",
    phone: "+1 555 0101",
    roles: ["reporter", "assignee"],
    zoneIds: ["zone-1"],
    ...overrides,
  });
}

export function buildReviewer(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return buildUser({
    id: "user-ehs",
    name: "Priya Nair",
    roles: ["reporter", "ehs"],
    ...overrides,
  });
}

export function buildReference(overrides: Partial<Reference> = {}): Reference {
  const zone = { areaId: "area-1", plantId: "plant-1", active: true };
  return {
    plants: [
      {
        id: "plant-1",
        name: "Riverside Plant",
        type: "plant",
        timeZone: "UTC",
        utcOffsetMinutes: 0,
        emergencyPhone: "+1 555 0100",
        active: true,
      },
    ],
    areas: [{ id: "area-1", plantId: "plant-1", name: "Warehouse", active: true }],
    zones: [
      {
        ...zone,
        id: "zone-1",
        name: "Loading dock",
        qrToken: "loading-dock-token",
        inChargeUserIds: ["user-assignee"],
      },
      {
        ...zone,
        id: "zone-2",
        name: "Cold store",
        qrToken: "cold-store-token-2",
        inChargeUserIds: [],
      },
    ],
    users: [buildUser(), buildAssignee(), buildReviewer()].map(
      ({ id, name, roles, plantIds, active, phone }) => ({
        id,
        name,
        roles,
        plantIds,
        active,
        phone: phone || null,
        email: null,
      }),
    ),
    slaSettings: [
      { risk: "High", ackHours: 2, closeHours: 24, warnPercent: 75 },
      { risk: "Medium", ackHours: 24, closeHours: 168, warnPercent: 75 },
      { risk: "Low", ackHours: 72, closeHours: 720, warnPercent: 75 },
    ],
    ...overrides,
  };
}

/** A Medium hazard that `buildUser` reported an hour ago in "zone-1". */
export function buildHazard(overrides: Partial<Hazard> = {}): Hazard {
  hazardCount += 1;
  const reportedAt = overrides.reportedAt ?? addHours(Date.now(), -1).toISOString();
  const photoId = `photo-${hazardCount}`;
  return {
    id: `hazard-${hazardCount}`,
    refNo: `H-${String(hazardCount).padStart(6, "0")}`,
    version: 1,
    revision: 1,
    status: "Reported",
    category: "Safety",
    risk: "Medium",
    reportedRisk: "Medium",
    description: "Pallets are blocking the fire exit",
    photoIds: [photoId],
    plantId: "plant-1",
    areaId: "area-1",
    zoneId: "zone-1",
    plantName: "Riverside Plant",
    areaName: "Warehouse",
    zoneName: "Loading dock",
    reporterId: "user-reporter",
    reporterName: "Ana Reyes",
    confidential: false,
    assigneeId: null,
    assigneeName: null,
    recurring: false,
    riskNote: null,
    likelihood: null,
    severity: null,
    reportedAt,
    receivedAt: reportedAt,
    acknowledgedAt: null,
    ackDueAt: addHours(reportedAt, 24).toISOString(),
    closeDueAt: addHours(reportedAt, 168).toISOString(),
    warnPercent: 75,
    closedAt: null,
    escalationLevel: 0,
    returnCount: 0,
    confirmationCount: 0,
    duplicateOfRefNo: null,
    adminMayValidate: false,
    actions: [],
    events: [],
    comments: [],
    photos: [{ id: photoId, kind: "hazard", uploaded: true }],
    earlierFixes: [],
    ...overrides,
  };
}

/** A hazard that is assigned to `buildAssignee`. */
export function buildAssignedHazard(overrides: Partial<Hazard> = {}): Hazard {
  return buildHazard({
    status: "Assigned",
    version: 2,
    assigneeId: "user-assignee",
    assigneeName: "Luis Ortega",
    ...overrides,
  });
}

export function buildLocalHazard(overrides: Partial<LocalHazard> = {}): LocalHazard {
  return { ...buildHazard(), syncState: "synced", outboxEntries: [], ...overrides };
}

export function buildAction(overrides: Partial<HazardAction> = {}): HazardAction {
  return {
    id: "action-1",
    byUserId: "user-assignee",
    byUserName: "Luis Ortega",
    description: "Moved the pallets and marked the floor",
    beforePhotoIds: [],
    afterPhotoIds: ["after-photo-1"],
    completedOn: "2026-01-10",
    createdAt: "2026-01-10T10:00:00.000Z",
    returnCount: 0,
    controlType: null,
    rootCause: null,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<HazardEvent> = {}): HazardEvent {
  const at = new Date().toISOString();
  return {
    id: "event-1",
    type: "reported",
    actorId: null,
    actorName: null,
    note: null,
    at,
    receivedAt: at,
    changes: [],
    ...overrides,
  };
}

export function buildReportPayload(
  overrides: Partial<ChangePayloads["create_hazard"]> = {},
): ChangePayloads["create_hazard"] {
  return {
    zoneId: "zone-1",
    category: "Safety",
    risk: "Medium",
    description: "Oil is leaking beside the dock door",
    photoIds: [],
    ...overrides,
  };
}
