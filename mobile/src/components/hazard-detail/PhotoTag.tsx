import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "@/components/ui";
import { colors, radii, sizes, spacing } from "@/theme";

/** A label that stays readable on top of any photo. */
export function PhotoTag({ label, icon: Icon }: { label: string; icon?: LucideIcon }) {
  return (
    <View style={styles.tag}>
      {Icon ? <Icon size={sizes.iconSmall} color={colors.textInverse} /> : null}
      <ThemedText variant="badge" color="textInverse" style={styles.text}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: 3,
    borderRadius: radii.label,
    backgroundColor: colors.photoOverlay,
  },
  text: { flexShrink: 1 },
});
