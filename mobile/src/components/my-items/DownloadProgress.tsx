import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar, SurfaceCard, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { spacing } from "@/theme";

/** Shown while a pull of several pages, such as the first sync, is under way. */
export function DownloadProgress() {
  const { t } = useTranslation("hazards");
  const { formatNumber } = useFormat();
  const { pullProgress } = useSyncStatus();
  if (!pullProgress || pullProgress.receivedCount >= pullProgress.totalCount) return null;

  const { receivedCount, totalCount } = pullProgress;
  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <ThemedText variant="label">{t("myItems.downloading")}</ThemedText>
        <ThemedText variant="metadata" color="textMuted" tabular>
          {t("myItems.downloadProgress", {
            received: formatNumber(receivedCount),
            total: formatNumber(totalCount),
          })}
        </ThemedText>
      </View>
      <ProgressBar fraction={receivedCount / totalCount} label={t("myItems.downloading")} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
