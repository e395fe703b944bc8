import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconContainer, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { spacing } from "@/theme";

import { getSyncPhase, SYNC_PHASE_APPEARANCES } from "./sync-phase";

export function SyncSummary() {
  const { t } = useTranslation("sync");
  const format = useFormat();
  const status = useSyncStatus();
  const phase = getSyncPhase(status);
  const { icon, variant } = SYNC_PHASE_APPEARANCES[phase];

  return (
    <View aria-live="polite" style={styles.summary}>
      <IconContainer round size={64} icon={icon} variant={variant} />
      <ThemedText role="heading" variant="heading" align="center" style={styles.title}>
        {t(`summary.${phase}.title`)}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {t(`summary.${phase}.message`)}
      </ThemedText>
      <ThemedText variant="metadata" color="textMuted">
        {status.lastSyncedAt
          ? t("lastSynced", { time: format.formatDateTime(status.lastSyncedAt) })
          : t("neverSynced")}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.sm },
});
