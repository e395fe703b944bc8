import type { Role } from "@/lib/api/types";

import type { AdminUser } from "./types";

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Keeps the rule that `admin` requires `ehs`. */
export function toggleRole(roles: readonly Role[], role: Role): Role[] {
  const toggledRoles = toggleItem(roles, role);
  if (!toggledRoles.includes("admin") || toggledRoles.includes("ehs")) {
    return toggledRoles;
  }
  return toggleItem(toggledRoles, role === "admin" ? "ehs" : "admin");
}

/** Returns the zones that a user can stay in charge of with these roles and plants. */
export function getRetainedZoneIds(
  zones: AdminUser["zones"],
  { roles, plantIds }: { roles: readonly Role[]; plantIds: readonly string[] },
): string[] {
  return zones
    .filter((zone) => roles.includes("assignee") && plantIds.includes(zone.plantId))
    .map((zone) => zone.id);
}
