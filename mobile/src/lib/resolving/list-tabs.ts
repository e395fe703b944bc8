import type { CurrentUser, Role } from "@/lib/api/types";
import type { HazardListName } from "@/lib/hazards/types";

export type ListTab = HazardListName | "all";

const OVERSIGHT_ROLES: readonly Role[] = ["ehs", "hod", "management"];

/** Whether the user may open every hazard of their plants. */
export function hasPlantWideScope(user: CurrentUser): boolean {
  return user.roles.some((role) => OVERSIGHT_ROLES.includes(role));
}

function canBeAssigned(user: CurrentUser): boolean {
  return user.roles.includes("assignee") || user.zoneIds.length > 0;
}

export function getListTabs(user: CurrentUser): ListTab[] {
  const tabs: ListTab[] = ["mine"];
  if (canBeAssigned(user)) tabs.push("tasks");
  if (user.roles.includes("ehs")) tabs.push("review");
  if (hasPlantWideScope(user)) tabs.push("escalations");
  if (tabs.length > 1) tabs.push("all");
  return tabs;
}

/** The list that holds the user's main job. */
export function getDefaultTab(user: CurrentUser): ListTab {
  if (user.roles.includes("ehs")) return "review";
  if (hasPlantWideScope(user)) return "escalations";
  return canBeAssigned(user) ? "tasks" : "mine";
}

/** Work queues hold only open hazards, which are all on the phone; the other lists go further back. */
export function hasServerHistory(tab: ListTab): boolean {
  return tab === "mine" || tab === "all";
}
