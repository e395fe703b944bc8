import Ban from "lucide-react-native/icons/ban";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { InlineBanner } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormat } from "@/hooks/use-format";
import type { LocalHazard } from "@/lib/hazards/types";
import { getEventsOfType } from "@/lib/resolving/events";

import { ReturnReasonBanner } from "./ReturnReasonBanner";
import { WeakControlBanner } from "./WeakControlBanner";

/** What a reader must know about the hazard's current state without searching its timeline. */
export function HazardNotices({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  const { formatTimestamp } = useFormat();
  const user = useCurrentUser();

  if (hazard.status === "Invalid") {
    return (
      <InlineBanner
        variant="neutral"
        icon={Ban}
        title={
          hazard.duplicateOfRefNo
            ? t("detail.duplicate", { refNo: hazard.duplicateOfRefNo })
            : t("detail.rejected")
        }
        message={getEventsOfType(hazard, "rejected").at(-1)?.note ?? undefined}
      />
    );
  }

  // Once there is a corrective action, a first response matters only to the timeline.
  const responses = hazard.actions.length === 0 ? getEventsOfType(hazard, "first_response") : [];
  return (
    <>
      {responses.map((response) => (
        <InlineBanner
          key={response.id}
          variant="success"
          icon={ShieldCheck}
          title={t("detail.responded", {
            name: response.actorName,
            time: formatTimestamp(response.at),
          })}
          message={response.note ?? undefined}
        />
      ))}
      <ReturnReasonBanner hazard={hazard} />
      {hazard.status === "PendingValidation" && user.roles.includes("ehs") ? (
        <WeakControlBanner hazard={hazard} />
      ) : null}
    </>
  );
}
