import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";

import type { HazardEvent } from "@/lib/api/types";
import type { LocalHazard } from "@/lib/hazards/types";

// Shorter delays are ordinary network and clock differences.
const MIN_NOTABLE_DELAY_MS = minutesToMilliseconds(10);

export function getEventsOfType(hazard: LocalHazard, type: HazardEvent["type"]): HazardEvent[] {
  return hazard.events.filter((event) => event.type === type);
}

/** How long the change waited on the phone, or null if it reached the server promptly. */
export function getReceiptDelayMs(event: HazardEvent): number | null {
  const delayMs = Date.parse(event.receivedAt) - Date.parse(event.at);
  return delayMs >= MIN_NOTABLE_DELAY_MS ? delayMs : null;
}

export function getNewValue(event: HazardEvent, field: string): string | null {
  return event.changes.find((change) => change.field === field)?.newValue ?? null;
}
