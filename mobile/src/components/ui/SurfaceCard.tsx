import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, spacing } from "@/theme";

import { Touchable } from "./Touchable";

interface SurfaceCardProps {
  children: ReactNode;
  padded?: boolean;
  onPress?: () => void;
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function SurfaceCard({
  children,
  padded = true,
  onPress,
  label,
  style,
  testID,
}: SurfaceCardProps): ReactElement {
  const cardStyle = [styles.card, padded ? styles.padded : styles.clipped, style];
  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={cardStyle} testID={testID}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.background,
  },
  padded: { padding: spacing.gutter, gap: spacing.sm },
  clipped: { overflow: "hidden" },
});
