import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SkeletonBlock } from "@/components/ui";
import { radii, spacing } from "@/theme";

export function NotificationSkeleton({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation("notifications");
  return (
    <View role="progressbar" accessible aria-label={t("loading")}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} radius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
