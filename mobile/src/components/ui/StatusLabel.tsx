import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, variantColors, type Variant } from "@/theme";

import { ThemedText } from "./ThemedText";

interface StatusLabelProps {
  label: string;
  variant: Variant;
  icon?: LucideIcon;
  testID?: string;
}

export function StatusLabel({
  label,
  variant,
  icon: Icon,
  testID,
}: StatusLabelProps): ReactElement {
  const { fill, text } = variantColors[variant];
  return (
    <View style={[styles.container, { backgroundColor: fill }]} testID={testID}>
      {Icon ? <Icon size={sizes.iconSmall} color={text} /> : null}
      <ThemedText variant="badge" color={variant} style={styles.text}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.label,
  },
  text: { flexShrink: 1 },
});
