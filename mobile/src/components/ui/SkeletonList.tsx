import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme";

import { SkeletonBlock } from "./SkeletonBlock";
import { SurfaceCard } from "./SurfaceCard";

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonList({ rowCount = 4, rowHeight = 72 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const imageSize = Math.min(64, rowHeight - 2 * spacing.gutter);

  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} style={[styles.row, { height: rowHeight }]}>
          <SkeletonBlock height={imageSize} width={imageSize} />
          <View style={styles.lines}>
            <SkeletonBlock height={14} width="75%" radius={radii.label} />
            <SkeletonBlock height={12} width="45%" radius={radii.label} />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
