import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { centeredColumn, colors, spacing } from "@/theme";

import { FooterBar } from "./FooterBar";

interface ScreenLayoutProps {
  header: ReactNode;
  /** Pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  children?: ReactNode;
  /** Pass false when the children bring their own list. They then get no padding. */
  scrollable?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  testID?: string;
}

export function ScreenLayout({
  header,
  footer,
  children,
  scrollable = true,
  refreshing = false,
  onRefresh,
  testID,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer || isTabScreen ? 0 : insets.bottom;

  return (
    <View style={styles.screen} testID={testID}>
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh ? (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.primary700}
                colors={[colors.primary700]}
              />
            ) : undefined
          }
          style={styles.fill}
          contentContainerStyle={[
            styles.scrollContent,
            {
              paddingTop: isTabScreen ? spacing.gutter : spacing.xs,
              paddingBottom: bottomInset + spacing.xl,
            },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, centeredColumn, { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </FooterBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: {
    ...centeredColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
