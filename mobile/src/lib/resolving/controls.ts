import type { ControlType } from "@/lib/api/types";
import { getCurrentActions } from "@/lib/hazards/commands";
import type { LocalHazard } from "@/lib/hazards/types";

/** The two lowest levels of the hierarchy of controls: they work only while people comply. */
export function isWeakControl(controlType: ControlType | null): boolean {
  return controlType === "administrative" || controlType === "ppe";
}

/** Why the validator should look twice at the submitted fix, or null if there is no reason. */
export function getWeakControlReason(hazard: LocalHazard): "high" | "recurring" | null {
  const controlTypes = getCurrentActions(hazard)
    .map((action) => action.controlType)
    .filter((controlType) => controlType !== null);
  if (controlTypes.length === 0 || !controlTypes.every(isWeakControl)) return null;
  if (hazard.risk === "High") return "high";
  return hazard.recurring ? "recurring" : null;
}
