import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { centeredColumn, gradients, sizes, spacing } from "@/theme";

import { GradientBackground } from "./GradientBackground";
import { ThemedText } from "./ThemedText";

interface TabHeaderProps {
  title: string;
  eyebrow?: string;
  large?: boolean;
  trailing?: ReactNode;
  /** A wrapping row below the title, usually of `HeaderPill`. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  eyebrow,
  large = false,
  trailing,
  children,
}: TabHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <GradientBackground variant="header" />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            {eyebrow ? (
              <ThemedText
                variant="sectionLabel"
                color="primary300"
                numberOfLines={1}
                style={styles.eyebrow}
              >
                {eyebrow}
              </ThemedText>
            ) : null}
            <ThemedText
              role="heading"
              variant={large ? "greeting" : "pageTitle"}
              color="textInverse"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </ThemedText>
          </View>
          {trailing}
        </View>
        {children ? <View style={styles.pills}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: gradients.header[1] },
  content: { ...centeredColumn, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  eyebrow: { marginTop: spacing.xs },
  pills: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
});
