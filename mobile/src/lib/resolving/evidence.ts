import type { HazardAction, PhotoKind } from "@/lib/api/types";
import type { LocalHazard } from "@/lib/hazards/types";

export interface EvidenceItem {
  id: string;
  kind: PhotoKind;
}

function toItems(photoIds: readonly string[], kind: PhotoKind): EvidenceItem[] {
  return photoIds.map((id) => ({ id, kind }));
}

export function getActionEvidence(action: HazardAction): EvidenceItem[] {
  return [...toItems(action.beforePhotoIds, "before"), ...toItems(action.afterPhotoIds, "after")];
}

/** Every photo of the hazard, in the order in which the viewer pages through them. */
export function getAllEvidence(hazard: LocalHazard): EvidenceItem[] {
  return [...toItems(hazard.photoIds, "hazard"), ...hazard.actions.flatMap(getActionEvidence)];
}

/** The large photos at the top: the latest action's before and after, or else the report's first photo. */
export function getFeaturedEvidence(hazard: LocalHazard): EvidenceItem[] {
  const action = hazard.actions.at(-1);
  if (!action) return toItems(hazard.photoIds.slice(0, 1), "hazard");
  return [
    ...toItems([...action.beforePhotoIds, ...hazard.photoIds].slice(0, 1), "before"),
    ...toItems(action.afterPhotoIds.slice(0, 1), "after"),
  ];
}

export function isFeatured(hazard: LocalHazard, photoId: string): boolean {
  return getFeaturedEvidence(hazard).some(({ id }) => id === photoId);
}

export function getUnfeaturedReportEvidence(hazard: LocalHazard): EvidenceItem[] {
  return toItems(
    hazard.photoIds.filter((id) => !isFeatured(hazard, id)),
    "hazard",
  );
}
