import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";

import { getActiveTimer } from "@/lib/hazards/timers";
import type { HazardListItem } from "@/lib/hazards/types";

import type { ListTab } from "./list-tabs";

const SECTION_ORDER = [
  "overdue",
  "dueToday",
  "later",
  "submitted",
  "toReview",
  "toValidate",
  "levelTwo",
  "levelOne",
] as const;

export type SectionName = (typeof SECTION_ORDER)[number];

export type ListEntry =
  | { type: "section"; id: SectionName; hazardCount: number }
  | { type: "hazard"; id: string; hazard: HazardListItem };

function getTaskSection(hazard: HazardListItem, now: number): SectionName {
  if (hazard.status === "PendingValidation") return "submitted";
  const timer = getActiveTimer(hazard, now);
  if (!timer) return "later";
  if (timer.state === "overdue") return "overdue";
  return isSameDay(timer.dueAt, now) ? "dueToday" : "later";
}

function getSection(tab: ListTab, hazard: HazardListItem, now: number): SectionName | null {
  switch (tab) {
    case "tasks":
      return getTaskSection(hazard, now);
    case "review":
      return hazard.status === "Reported" ? "toReview" : "toValidate";
    case "escalations":
      return hazard.escalationLevel === 2 ? "levelTwo" : "levelOne";
    default:
      return null;
  }
}

export function toHazardEntry(hazard: HazardListItem): ListEntry {
  return { type: "hazard", id: hazard.id, hazard };
}

/** Groups a tab's hazards under their headings, keeping their order within each group. */
export function buildListEntries(
  tab: ListTab,
  hazards: readonly HazardListItem[],
  now: number,
): ListEntry[] {
  const sections = hazards.map((hazard) => getSection(tab, hazard, now));
  const getEntries = (section: SectionName | null) =>
    hazards.filter((_, index) => sections[index] === section).map(toHazardEntry);

  const sectionEntries = SECTION_ORDER.flatMap((id): ListEntry[] => {
    const entries = getEntries(id);
    return entries.length > 0
      ? [{ type: "section", id, hazardCount: entries.length }, ...entries]
      : [];
  });
  return [...getEntries(null), ...sectionEntries];
}

/**
 * The earliest time that groups `hazards` as `now` does. It changes only at midnight and when a
 * hazard becomes overdue, so a list that depends on it ignores the other clock ticks.
 */
export function getGroupingTime(hazards: readonly HazardListItem[], now: number): number {
  return hazards.reduce((latest, hazard) => {
    const timer = getActiveTimer(hazard, now);
    return timer?.state === "overdue" ? Math.max(latest, Date.parse(timer.dueAt)) : latest;
  }, startOfDay(now).getTime());
}
