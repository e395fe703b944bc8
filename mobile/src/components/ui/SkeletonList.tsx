import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme";

import { SkeletonBlock } from "./SkeletonBlock";
import { SurfaceCard } from "./SurfaceCard";

const ROW_HEIGHT = 72;
const IMAGE_SIZE = ROW_HEIGHT - 2 * spacing.gutter;

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({ rowCount = 4 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} style={styles.row}>
          <SkeletonBlock height={IMAGE_SIZE} width={IMAGE_SIZE} />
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
  row: { height: ROW_HEIGHT, flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
