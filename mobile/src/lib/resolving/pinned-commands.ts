import type { HazardCommand } from "@/lib/hazards/commands";

// Left to right. Rejecting, reassigning and commenting have their buttons elsewhere.
const PINNED_TYPES = [
  "record_first_response",
  "return_hazard",
  "add_action",
  "review_hazard",
  "acknowledge_hazard",
  "submit_for_validation",
  "close_hazard",
] as const;

export type PinnedType = (typeof PINNED_TYPES)[number];

export interface PinnedCommand extends HazardCommand {
  type: PinnedType;
}

/** The commands for the footer. The last is the next step, and gets the primary button. */
export function getPinnedCommands(commands: readonly HazardCommand[]): PinnedCommand[] {
  const pinnedCommands = PINNED_TYPES.flatMap((type) =>
    commands
      .filter((command) => command.type === type)
      .map(({ blockedReason }) => ({ type, blockedReason })),
  );
  const needsAction = pinnedCommands.some(
    ({ type, blockedReason }) =>
      type === "submit_for_validation" && blockedReason === "action_required",
  );
  return needsAction ? pinnedCommands.reverse() : pinnedCommands;
}
