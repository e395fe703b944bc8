import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type TextColor } from "@/theme";

import { ThemedText } from "./ThemedText";

interface SectionLabelProps {
  label: string;
  color?: TextColor;
  trailing?: ReactNode;
}

export function SectionLabel({
  label,
  color = "textMuted",
  trailing,
}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <ThemedText role="heading" variant="sectionLabel" color={color} style={styles.label}>
        {label}
      </ThemedText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
