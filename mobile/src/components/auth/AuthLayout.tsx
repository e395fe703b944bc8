import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GradientBackground } from "@/components/ui";
import { centeredColumn, gradients, sizes, spacing } from "@/theme";

const COLUMN_MAX_WIDTH = 460;

// Keeps the button below the focused field above the keyboard too.
const KEYBOARD_OFFSET = sizes.primaryControl + 2 * spacing.xl;

export function AuthLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <GradientBackground variant="signIn" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: gradients.signIn[1] },
  content: {
    ...centeredColumn,
    maxWidth: COLUMN_MAX_WIDTH,
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
});
