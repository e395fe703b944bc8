import type { CurrentUser, HazardAction } from "../api/types";
import type { ChangeType } from "./changes";
import type { LocalHazard, StoredHazard } from "./types";
import { type Transition, TRANSITIONS } from "./workflow";

export type BlockedReason =
  "action_required" | "after_photo_uploading" | "own_report" | "unresolved_change";

export interface HazardCommand {
  type: ChangeType;
  blockedReason: BlockedReason | null;
}

/** Returns the actions added since the last return. */
export function getCurrentActions(hazard: StoredHazard): HazardAction[] {
  return hazard.actions.filter((action) => action.returnCount === hazard.returnCount);
}

function isAllowedActor(
  actor: Transition["actor"],
  hazard: LocalHazard,
  user: CurrentUser,
): boolean {
  const isPlantEhs = user.roles.includes("ehs") && user.plantIds.includes(hazard.plantId);
  switch (actor) {
    case "viewer":
      return true;
    case "in_charge":
      return user.zoneIds.includes(hazard.zoneId);
    case "assignee":
      return hazard.assigneeId === user.id;
    case "ehs":
      return isPlantEhs;
    case "validator":
      return isPlantEhs || (hazard.adminMayValidate && user.roles.includes("admin"));
    // Reporting and confirming do not start from an open hazard's screen.
    case "anyone":
    case "plant_member":
      return false;
  }
}

function hasUploadedAfterPhoto(hazard: LocalHazard): boolean {
  const afterPhotoIds = getCurrentActions(hazard).flatMap((action) => action.afterPhotoIds);
  return hazard.photos.some((photo) => photo.uploaded && afterPhotoIds.includes(photo.id));
}

function getBlockedReason(
  type: ChangeType,
  hazard: LocalHazard,
  user: CurrentUser,
): BlockedReason | null {
  const hasUnresolvedChange = hazard.outboxEntries.some((entry) => entry.state !== "pending");
  if (TRANSITIONS[type].versioned && hasUnresolvedChange) {
    return "unresolved_change";
  }
  if (type === "submit_for_validation" && getCurrentActions(hazard).length === 0) {
    return "action_required";
  }
  if (type === "close_hazard" && hazard.reporterId === user.id) {
    return "own_report";
  }
  if (type === "close_hazard" && !hasUploadedAfterPhoto(hazard)) {
    return "after_photo_uploading";
  }
  return null;
}

/** Returns the changes that the role and the status allow. The server checks each one again. */
export function getAvailableCommands(hazard: LocalHazard, user: CurrentUser): HazardCommand[] {
  const needsFirstResponse = hazard.risk === "High" && hazard.actions.length === 0;
  return (Object.keys(TRANSITIONS) as ChangeType[])
    .filter((type) => {
      const { from, actor } = TRANSITIONS[type];
      return from.includes(hazard.status) && isAllowedActor(actor, hazard, user);
    })
    .filter((type) => type !== "record_first_response" || needsFirstResponse)
    .map((type) => ({ type, blockedReason: getBlockedReason(type, hazard, user) }));
}
