import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SurfaceCard, ThemedText } from "@/components/ui";
import type { HazardListItem } from "@/lib/hazards/types";
import { isOpenStatus } from "@/lib/hazards/workflow";
import { colors, sizes, spacing } from "@/theme";

import { HazardPhoto } from "./HazardPhoto";
import { HazardRowProgress } from "./HazardRowProgress";
import { HazardStatusLabel } from "./HazardStatusLabel";
import { IconText } from "./IconText";
import { RiskLabel } from "./RiskLabel";

export const ROW_PHOTO_SIZE = 64;

interface HazardRowProps {
  hazard: HazardListItem;
  onPress: (hazardId: string) => void;
  /** Adds who has to act next on an open hazard. */
  showAssignee?: boolean;
}

export const HazardRow = memo(function HazardRow({
  hazard,
  onPress,
  showAssignee = false,
}: HazardRowProps) {
  const { t } = useTranslation("hazards");

  function describeNextActor(): string {
    if (hazard.status === "PendingValidation") return t("row.awaitingValidation");
    if (hazard.assigneeName) return t("row.heldBy", { name: hazard.assigneeName });
    return t("row.awaitingReview");
  }

  return (
    <SurfaceCard onPress={() => onPress(hazard.id)} testID="hazard-row">
      <View style={styles.summary}>
        {hazard.photoId ? (
          <HazardPhoto photoId={hazard.photoId} size="thumbnail" style={styles.photo} />
        ) : null}
        <View style={styles.text}>
          <View style={styles.reference}>
            <ThemedText
              variant="metadata"
              color="textMuted"
              numberOfLines={1}
              style={styles.referenceText}
            >
              {hazard.refNo ?? t("notNumbered")} · {hazard.zoneName}
            </ThemedText>
            {hazard.recurring ? (
              <View role="img" accessible aria-label={t("recurring")}>
                <Repeat size={sizes.iconSmall} color={colors.primary700} />
              </View>
            ) : null}
          </View>
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {hazard.description}
          </ThemedText>
          {showAssignee && isOpenStatus(hazard.status) ? (
            <IconText icon={UserRound} text={describeNextActor()} />
          ) : null}
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.labels}>
          <RiskLabel risk={hazard.risk} />
          <HazardStatusLabel status={hazard.status} />
        </View>
        <HazardRowProgress hazard={hazard} />
      </View>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.md },
  photo: { width: ROW_PHOTO_SIZE, height: ROW_PHOTO_SIZE },
  text: { flex: 1, gap: 2 },
  reference: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  referenceText: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  labels: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", gap: spacing.xs + 2 },
});
