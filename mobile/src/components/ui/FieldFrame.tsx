import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "./ThemedText";

export interface FieldFrameProps {
  label: string;
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  inverse?: boolean;
}

/** Shows a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  labelHidden = false,
  error,
  hint,
  inverse = false,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      {labelHidden ? null : (
        <ThemedText variant="label" color={inverse ? "textInverse" : "textPrimary"}>
          {label}
        </ThemedText>
      )}
      {children}
      {error ? (
        <ThemedText
          role="alert"
          aria-live="polite"
          variant="supporting"
          color={inverse ? "dangerInverse" : "danger"}
        >
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? (
        <ThemedText variant="supporting" color={inverse ? "textInverseSecondary" : "textMuted"}>
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
