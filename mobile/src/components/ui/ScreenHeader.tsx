import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { centeredColumn, colors, sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";

interface ScreenHeaderProps {
  title: string;
  dismissIcon?: "back" | "close";
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissIcon = "back",
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isFocused ? <StatusBar style="dark" /> : null}
      <View style={styles.row}>
        <IconButton
          icon={dismissIcon === "back" ? ChevronLeft : X}
          label={t(`actions.${dismissIcon}`)}
          variant="filled"
          onPress={() => navigation.goBack()}
        />
        <ThemedText
          role="heading"
          variant="sectionTitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.background },
  row: {
    ...centeredColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter - spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    minWidth: sizes.touchTarget,
  },
});
