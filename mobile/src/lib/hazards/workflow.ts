import workflow from "../api/generated/workflow.json";
import type { Category, ControlType, HazardStatus, Risk } from "../api/types";
import type { ChangeType } from "./changes";

export interface Transition {
  actor: "anyone" | "viewer" | "plant_member" | "in_charge" | "assignee" | "ehs" | "validator";
  from: HazardStatus[];
  to: HazardStatus | null;
  versioned: boolean;
}

// The server declares these values. A JSON import types them as plain strings.
export const TRANSITIONS = workflow.transitions as Record<ChangeType, Transition>;
export const STATUSES = workflow.statuses as HazardStatus[];
export const OPEN_STATUSES = workflow.openStatuses as HazardStatus[];
/** Highest first. */
export const RISKS = workflow.risks as Risk[];
export const CATEGORIES = workflow.categories as Category[];
export const CONTROL_TYPES = workflow.controlTypes as ControlType[];
export const LIMITS = workflow.limits;

export function isVersioned(type: ChangeType): boolean {
  return TRANSITIONS[type].versioned;
}

export function isOpenStatus(status: HazardStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isRiskLowered(currentRisk: Risk, newRisk: Risk): boolean {
  return RISKS.indexOf(newRisk) > RISKS.indexOf(currentRisk);
}

export function suggestRisk(likelihood: number, severity: number): Risk {
  const risk = workflow.riskMatrix[likelihood - 1]?.[severity - 1];
  if (risk === undefined) {
    throw new RangeError(`likelihood and severity must be 1 to 5, got ${likelihood}, ${severity}`);
  }
  return risk as Risk;
}
