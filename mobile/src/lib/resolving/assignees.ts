import type { Reference, ReferenceUser } from "@/lib/api/types";

export interface AssigneeCandidates {
  users: ReferenceUser[];
  /** True when the zone has no active in-charge to offer, so `users` are the plant's assignees. */
  isPlantFallback: boolean;
}

/** `currentAssigneeId` is left out of the result, for a reassignment. */
export function getAssigneeCandidates(
  reference: Reference | null | undefined,
  zoneId: string,
  currentAssigneeId: string | null = null,
): AssigneeCandidates {
  const zone = reference?.zones.find(({ id }) => id === zoneId);
  if (!reference || !zone) return { users: [], isPlantFallback: false };

  const activeUsers = reference.users.filter(
    (user) => user.active && user.id !== currentAssigneeId,
  );
  const inCharges = activeUsers.filter((user) => zone.inChargeUserIds.includes(user.id));
  if (inCharges.length > 0) return { users: inCharges, isPlantFallback: false };

  return {
    users: activeUsers.filter(
      (user) => user.roles.includes("assignee") && user.plantIds.includes(zone.plantId),
    ),
    isPlantFallback: true,
  };
}

/** The first candidate who responded, else the only candidate, else nobody. */
export function suggestAssigneeId(
  candidates: readonly ReferenceUser[],
  responderIds: readonly (string | null)[] = [],
): string | undefined {
  const candidateIds = candidates.map(({ id }) => id);
  const responderId = responderIds.find((id) => id !== null && candidateIds.includes(id));
  return responderId ?? (candidateIds.length === 1 ? candidateIds[0] : undefined);
}
