import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "@/components/ui";
import { colors, sizes, spacing, textStyles, variantColors, type Variant } from "@/theme";

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  variant?: Variant;
  textVariant?: "badge" | "supporting";
}

/** One fact about a hazard: a small icon and a line of text that wraps beside it. */
export function IconText({ icon: Icon, text, variant, textVariant = "supporting" }: IconTextProps) {
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: textStyles[textVariant].lineHeight }]}>
        <Icon
          size={sizes.iconSmall}
          color={variant ? variantColors[variant].text : colors.textSecondary}
        />
      </View>
      <ThemedText
        variant={textVariant}
        color={variant ?? "textSecondary"}
        tabular={textVariant === "badge"}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexShrink: 1, gap: spacing.xs + 1 },
  icon: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
