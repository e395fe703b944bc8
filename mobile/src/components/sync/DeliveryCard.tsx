import { useCurrentUser } from "@/hooks/use-current-user";
import type { LocalHazard } from "@/lib/hazards/types";
import { isOpenStatus } from "@/lib/hazards/workflow";

import { DeliverySteps } from "./DeliverySteps";
import { UnalertedCard } from "./UnalertedCard";

/** Tells the reporter how far their report has got, until work on it starts. */
export function DeliveryCard({ hazard }: { hazard: LocalHazard }) {
  const user = useCurrentUser();
  if (hazard.reporterId !== user.id || !isOpenStatus(hazard.status) || hazard.acknowledgedAt)
    return null;

  const firstEventByOthers = hazard.events.find(
    ({ actorId }) => actorId !== null && actorId !== user.id,
  );

  return (
    <>
      {hazard.risk === "High" && !hazard.receivedAt ? (
        <UnalertedCard zoneId={hazard.zoneId} isRefused={hazard.syncState === "refused"} />
      ) : null}
      <DeliverySteps
        savedAt={hazard.reportedAt}
        sentAt={hazard.receivedAt}
        seenAt={firstEventByOthers?.at ?? null}
      />
    </>
  );
}
