import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { centeredColumn, colors, spacing } from "@/theme";

interface FooterBarProps {
  children: ReactNode;
  onLayout: ViewProps["onLayout"];
}

export function FooterBar({ children, onLayout }: FooterBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
  content: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
});
