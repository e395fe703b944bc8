import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar, ThemedText } from "@/components/ui";
import { spacing } from "@/theme";

interface PersonHeaderProps {
  name: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function PersonHeader({ name, subtitle, trailing }: PersonHeaderProps) {
  return (
    <View style={styles.header}>
      <Avatar name={name} size={36} variant="info" />
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{name}</ThemedText>
        <ThemedText variant="metadata" color="textMuted">
          {subtitle}
        </ThemedText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  // The trailing control wraps to its own line before the name gets narrower than this.
  text: { flex: 1, minWidth: 100 },
});
