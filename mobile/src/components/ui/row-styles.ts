import { StyleSheet } from "react-native";

import { opacities, sizes, spacing } from "@/theme";

export const ROW_ICON_SIZE = 36;

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.primaryControl,
    paddingVertical: 10,
  },
  padded: { paddingHorizontal: spacing.gutter },
  disabled: { opacity: opacities.disabled },
});
