import type { HazardListItem } from "@/lib/hazards/types";

/** Newest first. The local copy of a hazard wins, because it includes unsent changes. */
export function mergeSearchResults(
  localHazards: readonly HazardListItem[],
  remoteHazards: readonly HazardListItem[],
): HazardListItem[] {
  const hazardsById = new Map(
    [...remoteHazards, ...localHazards].map((hazard) => [hazard.id, hazard]),
  );
  return [...hazardsById.values()].sort(
    (first, second) => Date.parse(second.reportedAt) - Date.parse(first.reportedAt),
  );
}
