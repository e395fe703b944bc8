import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, type Variant } from "@/theme";

import { IconContainer } from "./IconContainer";
import { LabeledButton, type ButtonAction } from "./LabeledButton";
import { ThemedText } from "./ThemedText";

interface EmptyListMessageProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  variant?: Variant;
  action?: ButtonAction;
}

export function EmptyListMessage({
  icon,
  message,
  title,
  variant,
  action,
}: EmptyListMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconContainer icon={icon} size={64} variant={variant} />
      <View style={styles.text}>
        {title ? (
          <ThemedText role="heading" variant="sectionTitle" align="center">
            {title}
          </ThemedText>
        ) : null}
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </View>
      {action ? (
        <LabeledButton {...action} variant="tinted" size="medium" style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.xs, width: "100%", maxWidth: sizes.dialogMaxWidth },
  action: { minWidth: 140 },
});
