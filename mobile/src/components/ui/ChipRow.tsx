import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls on one line, through the page gutters, instead of wrapping. */
  scrollable?: boolean;
}

export function ChipRow({ children, scrollable = false }: ChipRowProps): ReactElement {
  if (!scrollable) {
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
