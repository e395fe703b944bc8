import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Touchable } from "@/components/ui";
import { colors, radii, sizes, spacing } from "@/theme";

interface ChoiceTileProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A radio button large enough for a gloved finger. */
export function ChoiceTile({ label, selected, onPress, style, children }: ChoiceTileProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.primaryControl,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
});
