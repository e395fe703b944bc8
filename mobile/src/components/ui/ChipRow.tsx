import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing } from "@/theme";

interface ChipRowProps {
  children: ReactNode;
  /** On a phone, scrolls on one line, through the page gutters, instead of wrapping. */
  scrollable?: boolean;
}

export function ChipRow({ children, scrollable = false }: ChipRowProps): ReactElement {
  const { width } = useWindowDimensions();
  // On a tablet the row would be cut off at the column's edge, far from the screen's.
  if (!scrollable || width > sizes.contentMaxWidth) {
    return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 6 },
  wrapping: { flexWrap: "wrap" },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { paddingHorizontal: spacing.gutter },
});
