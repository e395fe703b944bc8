import type { Reference } from "@/lib/api/types";

/** The active zones of `plantIds`, and `currentZoneId`, as picker options. */
export function getZoneOptions(
  reference: Reference | null | undefined,
  plantIds: readonly string[],
  currentZoneId?: string,
): { value: string; label: string }[] {
  if (!reference) return [];
  const names = new Map(
    [...reference.plants, ...reference.areas].map(({ id, name }) => [id, name]),
  );
  return reference.zones
    .filter((zone) => (zone.active || zone.id === currentZoneId) && plantIds.includes(zone.plantId))
    .map((zone) => {
      const parentIds = plantIds.length > 1 ? [zone.plantId, zone.areaId] : [zone.areaId];
      return {
        value: zone.id,
        label: [...parentIds.map((id) => names.get(id)), zone.name].join(" · "),
      };
    })
    .sort((first, second) => first.label.localeCompare(second.label));
}
