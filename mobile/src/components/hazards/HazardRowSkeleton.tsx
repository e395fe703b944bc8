import { StyleSheet, View } from "react-native";

import { SkeletonBlock, SurfaceCard } from "@/components/ui";
import { radii, spacing } from "@/theme";

import { ROW_PHOTO_SIZE } from "./HazardRow";

export function HazardRowSkeleton() {
  return (
    <SurfaceCard>
      <View style={styles.row}>
        <SkeletonBlock width={ROW_PHOTO_SIZE} height={ROW_PHOTO_SIZE} radius={radii.input} />
        <View style={styles.text}>
          <SkeletonBlock width="50%" height={12} />
          <SkeletonBlock height={16} />
          <SkeletonBlock width="70%" height={16} />
        </View>
      </View>
      <SkeletonBlock width={150} height={24} radius={radii.label} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
