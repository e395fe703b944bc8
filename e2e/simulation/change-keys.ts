/**
 * Identifies a change by its hazard, author, type and text, not by its id. Every text is unique,
 * so a change that was sent again under a new id still counts as a duplicate.
 */
import type { Hazard, HazardEvent } from "@/lib/api/types";
import { type Change, type ChangeType, getChangeText } from "@/lib/hazards/changes";

const CHANGE_TYPES_BY_EVENT: Partial<Record<HazardEvent["type"], ChangeType>> = {
  reviewed: "review_hazard",
  rejected: "reject_hazard",
  assigned: "assign_hazard",
  acknowledged: "acknowledge_hazard",
  first_response: "record_first_response",
  submitted: "submit_for_validation",
  returned: "return_hazard",
  closed: "close_hazard",
};

function formatKey(
  hazardId: string,
  userId: string | null,
  type: ChangeType,
  text: string,
): string {
  return `hazard ${hazardId}, user ${userId}, ${type} "${text}"`;
}

export function getChangeKey(change: Change & { hazardId: string }, userId: string): string {
  return formatKey(change.hazardId, userId, change.type, getChangeText(change));
}

/** Returns one key for each change whose effect `hazard` holds on the server. */
export function listAppliedChangeKeys(hazard: Hazard): string[] {
  const { id, description, actions, comments, events } = hazard;
  const eventKeys = events.flatMap(({ type, actorId, note }) => {
    if (type === "reported") {
      return formatKey(id, actorId, "create_hazard", description);
    }
    const changeType = CHANGE_TYPES_BY_EVENT[type];
    // A review also writes an "assigned" event, which has no note.
    const isPartOfReview = type === "assigned" && note === null;
    return changeType && !isPartOfReview ? formatKey(id, actorId, changeType, note ?? "") : [];
  });
  return [
    ...eventKeys,
    ...actions.map((action) => formatKey(id, action.byUserId, "add_action", action.description)),
    ...comments.map((comment) => formatKey(id, comment.authorId, "add_comment", comment.text)),
  ];
}
