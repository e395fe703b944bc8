import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, variantColors, type Variant } from "@/theme";

import { IconButton } from "./IconButton";
import type { ButtonAction } from "./LabeledButton";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS: Record<Variant, LucideIcon> = {
  neutral: Info,
  info: Info,
  accent: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
  success: CircleCheck,
};

interface InlineBannerProps {
  variant: Variant;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: ButtonAction;
  onDismiss?: () => void;
  testID?: string;
}

export function InlineBanner({
  variant,
  title,
  message,
  icon: Icon = DEFAULT_ICONS[variant],
  action,
  onDismiss,
  testID,
}: InlineBannerProps): ReactElement {
  const { t } = useTranslation();
  const { fill, text } = variantColors[variant];

  return (
    <View style={[styles.banner, { backgroundColor: fill }]} testID={testID}>
      <Icon size={sizes.icon} color={text} />
      <View style={styles.content}>
        <View accessible role={variant === "danger" ? "alert" : undefined} aria-live="polite">
          {title ? (
            <ThemedText variant="rowTitle" color={variant}>
              {title}
            </ThemedText>
          ) : null}
          {message ? (
            <ThemedText variant="supporting" color={variant}>
              {message}
            </ThemedText>
          ) : null}
        </View>
        {action ? (
          <Touchable onPress={action.onPress} style={styles.action}>
            <ThemedText variant="control" color={variant} style={styles.actionLabel}>
              {action.label}
            </ThemedText>
          </Touchable>
        ) : null}
      </View>
      {onDismiss ? (
        <View style={styles.dismiss}>
          <IconButton icon={X} label={t("actions.dismiss")} onPress={onDismiss} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: spacing.md, borderRadius: radii.button },
  content: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: "underline" },
  dismiss: { margin: -spacing.md },
});
