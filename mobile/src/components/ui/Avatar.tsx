import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, variantColors, type Variant } from "@/theme";

import { ThemedText } from "./ThemedText";

interface AvatarProps {
  name: string;
  size?: number;
  variant?: Variant;
}

const LARGE_SIZE = 56;

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join("")).toUpperCase();
}

export function Avatar({ name, size = 40, variant = "accent" }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: variantColors[variant].fill },
      ]}
    >
      <ThemedText
        variant={size >= LARGE_SIZE ? "heading" : "label"}
        color={variant}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
