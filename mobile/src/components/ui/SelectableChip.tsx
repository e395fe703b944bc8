import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

interface SelectableChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: LucideIcon;
  role?: "button" | "radio" | "checkbox";
  testID?: string;
}

export function SelectableChip({
  label,
  onPress,
  selected = false,
  icon: Icon,
  role = "button",
  testID,
}: SelectableChipProps): ReactElement {
  const color = selected ? "textInverse" : "textPrimary";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      onPress={onPress}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon ? <Icon size={16} color={colors[color]} /> : null}
        <ThemedText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary700, backgroundColor: colors.primary700 },
  label: { flexShrink: 1 },
});
