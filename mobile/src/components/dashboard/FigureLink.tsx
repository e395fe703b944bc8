import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";

import { ThemedText, Touchable } from "@/components/ui";
import { colors, sizes, spacing, variantColors } from "@/theme";

interface FigureLinkProps {
  label: string;
  isAlert?: boolean;
  onPress: () => void;
}

export function FigureLink({ label, isAlert = false, onPress }: FigureLinkProps) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <ThemedText variant="label" color={isAlert ? "danger" : "textSecondary"} style={styles.label}>
        {label}
      </ThemedText>
      <ChevronRight
        size={sizes.iconMedium}
        color={isAlert ? variantColors.danger.text : colors.textMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  label: { flex: 1 },
});
