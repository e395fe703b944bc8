import type { z } from "zod";

import type { Reference } from "@/lib/api/types";
import type { ChangePayloads } from "@/lib/hazards/changes";
import { reviewHazardSchema } from "@/lib/hazards/schemas";
import { countCharacters } from "@/lib/hazards/text";
import type { LocalHazard } from "@/lib/hazards/types";
import { isRiskLowered } from "@/lib/hazards/workflow";

import { getAssigneeCandidates, suggestAssigneeId } from "./assignees";
import { getEventsOfType } from "./events";

export type ReviewValues = z.infer<typeof reviewHazardSchema>;

export function buildReviewSchema(hazard: LocalHazard) {
  return reviewHazardSchema.refine(
    ({ risk, riskNote }) => !isRiskLowered(hazard.risk, risk) || countCharacters(riskNote) > 0,
    { path: ["riskNote"], message: "required" },
  );
}

/** The assignee to preselect for `zoneId`, or "" when the reviewer has to choose. */
export function getDefaultAssigneeId(
  hazard: LocalHazard,
  reference: Reference | null | undefined,
  zoneId: string,
): string {
  const responderIds = getEventsOfType(hazard, "first_response").map(({ actorId }) => actorId);
  return suggestAssigneeId(getAssigneeCandidates(reference, zoneId).users, responderIds) ?? "";
}

export function getDefaultReviewValues(
  hazard: LocalHazard,
  reference: Reference | null | undefined,
): ReviewValues {
  const { category, risk, recurring, zoneId } = hazard;
  return {
    category,
    risk,
    recurring,
    zoneId,
    riskNote: "",
    assigneeId: getDefaultAssigneeId(hazard, reference, zoneId),
  };
}

/** Sends `recurring` only when it was changed: a value stops the server from updating the flag. */
export function buildReviewPayload(
  hazard: LocalHazard,
  { recurring, zoneId, ...values }: ReviewValues,
): ChangePayloads["review_hazard"] {
  return {
    ...values,
    ...(recurring !== hazard.recurring && { recurring }),
    ...(zoneId !== hazard.zoneId && { zoneId }),
  };
}
