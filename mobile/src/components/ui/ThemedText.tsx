import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { getTextColor, textStyles, type TextColor, type TextVariant } from "@/theme";

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Gives all digits one width, so that times and counts do not shift as they change. */
  tabular?: boolean;
  align?: "left" | "center" | "right";
}

const MAX_FONT_SCALE = 2;

export function ThemedText({
  variant = "body",
  color = "textPrimary",
  tabular = false,
  align,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: getTextColor(color), textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
