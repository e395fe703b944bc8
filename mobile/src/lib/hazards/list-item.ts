import type { HazardListItem, StoredHazard, SyncState } from "./types";

const EXCERPT_PATTERN = /^[^]{0,200}/u;

export function toHazardListItem(hazard: StoredHazard & { syncState?: SyncState }): HazardListItem {
  return {
    id: hazard.id,
    refNo: hazard.refNo,
    status: hazard.status,
    risk: hazard.risk,
    category: hazard.category,
    description: EXCERPT_PATTERN.exec(hazard.description)?.[0] ?? "",
    photoId: hazard.photoIds[0] ?? null,
    plantId: hazard.plantId,
    zoneId: hazard.zoneId,
    zoneName: hazard.zoneName,
    reporterId: hazard.reporterId,
    assigneeId: hazard.assigneeId,
    assigneeName: hazard.assigneeName,
    recurring: hazard.recurring,
    escalationLevel: hazard.escalationLevel,
    reportedAt: hazard.reportedAt,
    acknowledgedAt: hazard.acknowledgedAt,
    ackDueAt: hazard.ackDueAt,
    closeDueAt: hazard.closeDueAt,
    closedAt: hazard.closedAt,
    warnPercent: hazard.warnPercent,
    syncState: hazard.syncState ?? "synced",
  };
}
