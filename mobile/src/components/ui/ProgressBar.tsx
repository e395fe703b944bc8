import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, getTextColor, radii, type TextColor } from "@/theme";

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  label: string;
  color?: TextColor;
}

export function ProgressBar({
  fraction,
  label,
  color = "primary700",
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: getTextColor(color) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
  fill: { height: "100%", borderRadius: radii.pill },
});
