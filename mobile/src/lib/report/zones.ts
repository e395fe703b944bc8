import type { Area, Plant, Reference, Zone } from "@/lib/api/types";

export interface ZoneLocation {
  plant: Plant;
  area: Area;
  zone: Zone;
}

const QR_LINK_PATTERN = /\/z\/([\w-]+)\/?(?:[?#].*)?$/;

/** Accepts `https://host/z/<token>`, `cordon://z/<token>` and a bare token. */
export function parseQrToken(qrContent: string): string {
  const content = qrContent.trim();
  return QR_LINK_PATTERN.exec(content)?.[1] ?? content;
}

export function findLocation(reference: Reference, zoneId: string | null): ZoneLocation | null {
  const zone = reference.zones.find(({ id }) => id === zoneId);
  const area = reference.areas.find(({ id }) => id === zone?.areaId);
  const plant = reference.plants.find(({ id }) => id === zone?.plantId);
  return zone && area && plant ? { plant, area, zone } : null;
}

export function isLocationActive(location: ZoneLocation | null): location is ZoneLocation {
  return location !== null && location.zone.active && location.area.active && location.plant.active;
}

export function findActiveZoneId(
  reference: Reference | null | undefined,
  qrToken: string,
): string | null {
  const zone = reference?.zones.find((candidate) => candidate.qrToken === qrToken);
  return reference && zone && isLocationActive(findLocation(reference, zone.id)) ? zone.id : null;
}
