import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, opacities, radii, sizes, spacing, variantColors } from "@/theme";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  plain: colors.textPrimary,
  filled: colors.textPrimary,
  outlined: colors.textPrimary,
  inverse: colors.textInverse,
  success: variantColors.success.text,
};

const FILLED_SIZE = 40;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
  badgeCount?: number;
  testID?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "plain",
  disabled = false,
  badgeCount = 0,
  testID,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={[styles.square, disabled && styles.disabled]}
    >
      <View style={[styles.square, styles[variant]]}>
        <Icon size={sizes.icon} color={ICON_COLORS[variant]} />
      </View>
      {badgeCount > 0 ? (
        <View style={styles.badge}>
          <ThemedText variant="badge" color="textInverse" align="center" tabular>
            {badgeCount}
          </ThemedText>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  plain: {},
  filled: {
    width: FILLED_SIZE,
    height: FILLED_SIZE,
    borderRadius: radii.pill,
    backgroundColor: variantColors.neutral.fill,
  },
  outlined: { borderRadius: radii.input, borderWidth: 1, borderColor: colors.inputBorder },
  inverse: { borderRadius: radii.pill, backgroundColor: colors.controlInverse },
  success: { borderRadius: radii.input, backgroundColor: variantColors.success.fill },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary700,
  },
});
