import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import {
  colors,
  getTextColor,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  type TextColor,
} from "@/theme";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

const TEXT_COLORS = {
  primary: "textInverse",
  secondary: "textPrimary",
  tinted: "accent",
  text: "primary700",
  danger: "textInverse",
  dangerText: "danger",
  inverse: "textInverse",
} as const satisfies Record<string, TextColor>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface LabeledButtonProps extends ButtonAction {
  variant?: keyof typeof TEXT_COLORS;
  size?: "large" | "medium";
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function LabeledButton({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon: Icon,
  trailingIcon: TrailingIcon,
  disabled = false,
  loading = false,
  style,
  testID,
}: LabeledButtonProps): ReactElement {
  const textColor = TEXT_COLORS[variant];
  const iconColor = getTextColor(variant === "secondary" ? "primary700" : textColor);

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      testID={testID}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
    >
      {loading ? <ActivityIndicator aria-hidden color={iconColor} /> : null}
      {Icon && !loading ? <Icon size={sizes.icon} color={iconColor} /> : null}
      <ThemedText
        variant={size === "large" ? "button" : "control"}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
      {TrailingIcon && !loading ? <TrailingIcon size={sizes.icon} color={iconColor} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.primaryControl },
  medium: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary700, boxShadow: shadows.primaryButton },
  secondary: {
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  tinted: { backgroundColor: colors.primary100 },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerSolid },
  dangerText: { paddingHorizontal: spacing.sm },
  inverse: {
    backgroundColor: colors.surfaceInverse,
    borderWidth: 1,
    borderColor: colors.borderInverse,
  },
  disabled: { opacity: opacities.disabled },
});
