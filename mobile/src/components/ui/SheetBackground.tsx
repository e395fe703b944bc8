import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { centeredColumn, colors, radii } from "@/theme";

export function SheetBackground(): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends below the sheet, so that no gap shows while its height animates.
  frame: { ...StyleSheet.absoluteFill, bottom: "-100%", pointerEvents: "none" },
  surface: {
    ...centeredColumn,
    flex: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
});
