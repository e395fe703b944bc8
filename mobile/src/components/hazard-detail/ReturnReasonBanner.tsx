import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { InlineBanner } from "@/components/ui";
import type { LocalHazard } from "@/lib/hazards/types";
import { getEventsOfType } from "@/lib/resolving/events";

/** The latest reason for a return, for as long as the hazard is open to rework or validation. */
export function ReturnReasonBanner({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  const event = getEventsOfType(hazard, "returned").at(-1);
  if (!event || hazard.status === "Closed") return null;
  const isAwaitingRework = hazard.status === "Returned";
  return (
    <InlineBanner
      variant={isAwaitingRework ? "danger" : "neutral"}
      icon={Undo2}
      title={t(isAwaitingRework ? "detail.returned" : "detail.returnedEarlier", {
        count: hazard.returnCount,
      })}
      message={event.note ?? undefined}
    />
  );
}
