import { StyleSheet } from "react-native";

import { colors, inputTextStyle, radii, sizes, spacing } from "@/theme";

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary500 },
  invalid: { borderColor: colors.dangerSolid },
  value: { flex: 1 },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    // The box's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
