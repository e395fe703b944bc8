import type { LocalHazard } from "@/lib/hazards/types";
import { hasFailed } from "@/lib/sync/outbox";

import { FailedChangeCard } from "./FailedChangeCard";

/** One card for each of the hazard's changes that the server did not accept. */
export function UnsentChangesCard({ hazard }: { hazard: LocalHazard }) {
  return hazard.outboxEntries
    .filter(hasFailed)
    .map((entry) => (
      <FailedChangeCard
        key={entry.id}
        entry={entry}
        entries={hazard.outboxEntries}
        hazard={hazard}
      />
    ));
}
