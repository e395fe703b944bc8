/** The hazard fields that the server derives from the reference lists. */
import { addHours } from "date-fns/addHours";

import type { Hazard, Reference, Risk } from "../api/types";

type LocationFields = Pick<
  Hazard,
  "zoneId" | "zoneName" | "areaId" | "areaName" | "plantId" | "plantName"
>;
type DueTimeFields = Pick<Hazard, "ackDueAt" | "closeDueAt" | "warnPercent">;

/** The names are empty for a zone that has left the lists: the report must still be saved. */
export function getLocationFields(reference: Reference | null, zoneId: string): LocationFields {
  const zone = reference?.zones.find(({ id }) => id === zoneId);
  return {
    zoneId,
    zoneName: zone?.name ?? "",
    areaId: zone?.areaId ?? "",
    areaName: reference?.areas.find(({ id }) => id === zone?.areaId)?.name ?? "",
    plantId: zone?.plantId ?? "",
    plantName: reference?.plants.find(({ id }) => id === zone?.plantId)?.name ?? "",
  };
}

/** Returns null when the lists have no SLA setting for `risk`. */
export function computeDueTimes(
  reference: Reference | null,
  risk: Risk,
  reportedAt: string,
): DueTimeFields | null {
  const setting = reference?.slaSettings.find((candidate) => candidate.risk === risk);
  if (setting === undefined) {
    return null;
  }
  return {
    ackDueAt: addHours(reportedAt, setting.ackHours).toISOString(),
    closeDueAt: addHours(reportedAt, setting.closeHours).toISOString(),
    warnPercent: setting.warnPercent,
  };
}

export function getAssigneeFields(
  reference: Reference | null,
  assigneeId: string,
): Pick<Hazard, "assigneeId" | "assigneeName"> {
  const assignee = reference?.users.find(({ id }) => id === assigneeId);
  return { assigneeId, assigneeName: assignee?.name ?? null };
}
