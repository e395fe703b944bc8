import type { OutboxEntry } from "@/lib/hazards/types";
import { LIMITS } from "@/lib/hazards/workflow";

import type { NewEntry } from "./outbox";

const ENVELOPE_BYTES = '{"changes":[]}'.length;

export function toRequestChange(entry: OutboxEntry): NewEntry {
  const { state: _state, error: _error, ...change } = entry;
  return change;
}

/** Returns the longest prefix of `entries` that fits one push, and at least the first entry. */
export function selectBatch(entries: OutboxEntry[], maxChangeCount: number): OutboxEntry[] {
  const encoder = new TextEncoder();
  const batch: OutboxEntry[] = [];
  let byteCount = ENVELOPE_BYTES;
  for (const entry of entries.slice(0, maxChangeCount)) {
    byteCount += encoder.encode(`${JSON.stringify(toRequestChange(entry))},`).length;
    if (byteCount > LIMITS.maxPushBytes && batch.length > 0) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
