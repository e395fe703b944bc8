import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SkeletonBlock, SurfaceCard } from "@/components/ui";
import { radii, spacing } from "@/theme";

const RING_SIZE = 96;

export function DashboardSkeleton() {
  const { t } = useTranslation("dashboard");
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.column}>
      <View style={styles.row}>
        <SurfaceCard style={styles.counts}>
          <SkeletonBlock height={28} />
          <SkeletonBlock height={28} />
          <SkeletonBlock height={14} width="60%" />
        </SurfaceCard>
        <SurfaceCard style={styles.compliance}>
          <SkeletonBlock height={RING_SIZE} width={RING_SIZE} radius={radii.pill} />
          <SkeletonBlock height={14} width="70%" />
        </SurfaceCard>
      </View>
      {[72, 220].map((height) => (
        <SurfaceCard key={height}>
          <SkeletonBlock height={18} width="45%" />
          <SkeletonBlock height={height} radius={radii.button} />
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  counts: { flex: 1, justifyContent: "space-around" },
  compliance: { flex: 1, alignItems: "center" },
});
