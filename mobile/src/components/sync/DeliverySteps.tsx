import Check from "lucide-react-native/icons/check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Eye from "lucide-react-native/icons/eye";
import Smartphone from "lucide-react-native/icons/smartphone";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconContainer, SurfaceCard, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { colors, radii, spacing } from "@/theme";

const ICON_SIZE = 36;

interface DeliveryStepsProps {
  savedAt: string;
  sentAt: string | null;
  seenAt: string | null;
}

export function DeliverySteps({ savedAt, sentAt, seenAt }: DeliveryStepsProps) {
  const { t } = useTranslation("sync");
  const format = useFormat();
  const steps = [
    { label: t("delivery.saved"), icon: Smartphone, completedAt: savedAt },
    { label: t("delivery.sent"), icon: CloudUpload, completedAt: sentAt },
    { label: t("delivery.seen"), icon: Eye, completedAt: seenAt },
  ];

  return (
    <SurfaceCard>
      <View style={styles.steps}>
        {steps.map(({ label, icon, completedAt }, index) => {
          const detail = completedAt ? format.formatTimestamp(completedAt) : t("delivery.notYet");
          return (
            <Fragment key={label}>
              {index > 0 ? (
                <View
                  style={[styles.connector, completedAt !== null && styles.completedConnector]}
                />
              ) : null}
              <View accessible role="group" aria-label={`${label}: ${detail}`} style={styles.step}>
                <IconContainer
                  round
                  size={ICON_SIZE}
                  icon={completedAt ? Check : icon}
                  variant={completedAt ? "success" : "neutral"}
                />
                <ThemedText variant="label" style={styles.label}>
                  {label}
                </ThemedText>
                <ThemedText variant="metadata" color="textMuted" tabular>
                  {detail}
                </ThemedText>
              </View>
            </Fragment>
          );
        })}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row" },
  step: { minWidth: 60, flexShrink: 1, alignItems: "center" },
  label: { marginTop: spacing.xs },
  connector: {
    flex: 1,
    height: 2,
    marginTop: ICON_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  completedConnector: { backgroundColor: colors.successSolid },
});
