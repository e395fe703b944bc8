import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { HazardListItem } from "@/lib/hazards/types";

import { HazardCountdown } from "./HazardCountdown";
import { IconText } from "./IconText";

/** The corner of a row: an unsent change takes precedence over the outcome and the countdown. */
export function HazardRowProgress({ hazard }: { hazard: HazardListItem }) {
  const { t } = useTranslation("hazards");
  const { formatDuration } = useFormat();

  if (hazard.syncState === "pending") {
    return (
      <IconText icon={CloudOff} text={t("row.pending")} variant="warning" textVariant="badge" />
    );
  }
  if (hazard.syncState !== "synced") {
    return (
      <IconText
        icon={TriangleAlert}
        text={t(`row.${hazard.syncState}`)}
        variant="danger"
        textVariant="badge"
      />
    );
  }
  if (hazard.status === "Closed" && hazard.closedAt) {
    const duration = formatDuration(Date.parse(hazard.closedAt) - Date.parse(hazard.reportedAt));
    return (
      <IconText
        icon={Check}
        text={t("row.fixedIn", { duration })}
        variant="success"
        textVariant="badge"
      />
    );
  }
  return <HazardCountdown hazard={hazard} />;
}
