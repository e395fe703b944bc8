import type { TFunction } from "i18next";

import type { HazardEvent } from "@/lib/api/types";
import { CATEGORIES, RISKS } from "@/lib/hazards/workflow";

import { getNewValue } from "./events";

type Translate = TFunction<["hazards", "common"]>;

// Other fields repeat the event's title, or appear in the risk assessment.
const DISPLAYED_FIELDS = ["category", "risk", "zone", "recurring", "assignee"] as const;

function formatValue(
  field: (typeof DISPLAYED_FIELDS)[number],
  value: string,
  t: Translate,
): string {
  const risk = RISKS.find((name) => name === value);
  const category = CATEGORIES.find((name) => name === value);
  if (field === "risk" && risk) return t(`common:risk.${risk}`);
  if (field === "category" && category) return t(`common:category.${category}`);
  if (field === "recurring") return t(value === "true" ? "timeline.yes" : "timeline.no");
  return value;
}

function describeChanges(event: HazardEvent, t: Translate): string[] {
  return DISPLAYED_FIELDS.flatMap((field) => {
    const { oldValue, newValue } = event.changes.find((change) => change.field === field) ?? {};
    if (!oldValue || !newValue) return [];
    return t("timeline.change", {
      field: t(`timeline.fields.${field}`),
      oldValue: formatValue(field, oldValue, t),
      newValue: formatValue(field, newValue, t),
    });
  });
}

function getTitle(event: HazardEvent, t: Translate): string {
  const assigneeName = getNewValue(event, "assignee");
  if (event.type === "assigned" && assigneeName)
    return t("timeline.assignedTo", { name: assigneeName });
  if (event.type === "escalated") {
    return t(
      getNewValue(event, "escalationLevel") === "2"
        ? "detail.escalatedToManagement"
        : "detail.escalatedToHod",
    );
  }
  return t(`timeline.events.${event.type}`);
}

/** A timeline event in the user's words: its title, and one line for each value that it changed. */
export function describeEvent(
  event: HazardEvent,
  t: Translate,
): { title: string; details: string[] } {
  const timer = getNewValue(event, "timer");
  const details =
    timer === "ack" || timer === "close"
      ? [t(`timeline.timers.${timer}`)]
      : describeChanges(event, t);
  return { title: getTitle(event, t), details };
}
