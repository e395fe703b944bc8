import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "@/components/ui";
import { spacing } from "@/theme";

export function DetailSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionLabel label={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.xs } });
