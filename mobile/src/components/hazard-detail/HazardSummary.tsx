import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CategoryLabel } from "@/components/hazards/CategoryLabel";
import { ExpandableText } from "@/components/hazards/ExpandableText";
import { HazardStatusLabel } from "@/components/hazards/HazardStatusLabel";
import { IconText } from "@/components/hazards/IconText";
import { RiskLabel } from "@/components/hazards/RiskLabel";
import { StatusLabel, ThemedText } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormat } from "@/hooks/use-format";
import type { LocalHazard } from "@/lib/hazards/types";
import { isOpenStatus } from "@/lib/hazards/workflow";
import { spacing } from "@/theme";

// A longer description is a paragraph, and is hard to read in a heading's weight.
const MAX_HEADING_LENGTH = 120;

export function HazardSummary({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  const { formatDateTime } = useFormat();
  const user = useCurrentUser();
  const isEscalated = hazard.escalationLevel > 0 && isOpenStatus(hazard.status);

  function describeReport(): string {
    const time = formatDateTime(hazard.reportedAt);
    if (hazard.reporterId === user.id) return t("detail.reportedByYou", { time });
    if (hazard.reporterName) return t("detail.reportedBy", { name: hazard.reporterName, time });
    return t("detail.reportedAnonymously", { time });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.labels} testID="hazard-labels">
        <RiskLabel risk={hazard.risk} />
        <HazardStatusLabel status={hazard.status} />
        <CategoryLabel category={hazard.category} />
        {hazard.recurring ? (
          <StatusLabel label={t("recurring")} variant="accent" icon={Repeat} />
        ) : null}
        {hazard.confidential ? (
          <StatusLabel label={t("confidential")} variant="neutral" icon={Lock} />
        ) : null}
      </View>
      {hazard.description.length > MAX_HEADING_LENGTH ? (
        <ExpandableText text={hazard.description} />
      ) : (
        <ThemedText variant="heading" selectable>
          {hazard.description}
        </ThemedText>
      )}
      <View style={styles.facts}>
        <IconText
          icon={MapPin}
          text={[hazard.plantName, hazard.areaName, hazard.zoneName].join(" · ")}
        />
        <IconText icon={UserRound} text={describeReport()} />
        {hazard.confidential ? <IconText icon={Lock} text={t("detail.confidentialHint")} /> : null}
        {hazard.confirmationCount > 0 && user.roles.includes("ehs") ? (
          <IconText
            icon={Users}
            variant="accent"
            text={t("detail.confirmations", { count: hazard.confirmationCount })}
          />
        ) : null}
        {isEscalated ? (
          <IconText
            icon={ChevronsUp}
            variant="danger"
            text={t(
              hazard.escalationLevel === 1
                ? "detail.escalatedToHod"
                : "detail.escalatedToManagement",
            )}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  labels: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs + 2 },
  facts: { gap: spacing.xs },
});
