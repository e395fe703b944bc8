import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, variantColors, type Variant } from "@/theme";

interface IconContainerProps {
  icon: LucideIcon;
  variant?: Variant;
  size?: number;
  round?: boolean;
}

export function IconContainer({
  icon: Icon,
  variant = "accent",
  size = 40,
  round = false,
}: IconContainerProps): ReactElement {
  const { fill, text } = variantColors[variant];
  const borderRadius = round ? radii.pill : size * 0.3;
  return (
    <View
      style={[styles.container, { width: size, height: size, borderRadius, backgroundColor: fill }]}
    >
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
