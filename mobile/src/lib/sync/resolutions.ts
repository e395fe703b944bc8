import type { CurrentUser } from "@/lib/api/types";
import { getChangeText } from "@/lib/hazards/changes";
import { getAvailableCommands } from "@/lib/hazards/commands";
import type { LocalHazard, OutboxEntry } from "@/lib/hazards/types";

import { hasFailed } from "./outbox";

export type Resolution = "apply_again" | "post_as_comment" | "resend_with_current_time" | "discard";

const FUTURE_TIME_CODE = "time_in_future";

function canApplyAgain(entry: OutboxEntry, hazard: LocalHazard | null, user: CurrentUser): boolean {
  if (entry.type === "create_hazard") {
    return true;
  }
  if (hazard === null) {
    return false;
  }
  return getAvailableCommands({ ...hazard, outboxEntries: [] }, user).some(
    (command) => command.type === entry.type && command.blockedReason === null,
  );
}

/** Returns what the user can do about `entry` now. `hazard` is null when it is not on the phone. */
export function getResolutions(
  entry: OutboxEntry,
  hazard: LocalHazard | null,
  user: CurrentUser,
): Resolution[] {
  if (!hasFailed(entry)) {
    return [];
  }
  if (entry.error?.code === FUTURE_TIME_CODE) {
    return ["resend_with_current_time", "discard"];
  }
  const resolutions: Resolution[] = [];
  if (canApplyAgain(entry, hazard, user)) {
    resolutions.push("apply_again");
  }
  const isOnServer = hazard !== null && hazard.refNo !== null;
  if (isOnServer && entry.type !== "add_comment" && getChangeText(entry) !== "") {
    resolutions.push("post_as_comment");
  }
  return [...resolutions, "discard"];
}
