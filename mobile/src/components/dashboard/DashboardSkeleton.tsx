import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SkeletonBlock } from "@/components/ui";
import { radii, spacing } from "@/theme";

export function DashboardSkeleton() {
  const { t } = useTranslation("dashboard");
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.column}>
      <View style={styles.row}>
        <SkeletonBlock height={156} radius={radii.card} style={styles.half} />
        <SkeletonBlock height={156} radius={radii.card} style={styles.half} />
      </View>
      <SkeletonBlock height={144} radius={radii.card} />
      <SkeletonBlock height={300} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  half: { flex: 1 },
});
