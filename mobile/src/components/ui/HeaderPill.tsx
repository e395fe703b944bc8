import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, type ColorName } from "@/theme";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

interface HeaderPillProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  trailingIcon?: LucideIcon;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function HeaderPill({
  label,
  icon: Icon,
  iconColor = "textInverse",
  trailingIcon: TrailingIcon,
  onPress,
  accessibilityLabel,
  testID,
}: HeaderPillProps): ReactElement {
  const pill = (
    <View style={styles.pill}>
      {Icon ? <Icon size={16} color={colors[iconColor]} /> : null}
      <ThemedText
        variant="label"
        color="textInverse"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {TrailingIcon ? <TrailingIcon size={sizes.iconSmall} color={colors.textInverse} /> : null}
    </View>
  );

  if (!onPress) {
    return (
      <View style={styles.target} testID={testID}>
        {pill}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
      testID={testID}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderInverse,
    backgroundColor: colors.controlInverse,
  },
  label: { flexShrink: 1 },
});
