import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/theme";

import { BaseTextInput, type BaseTextInputProps } from "./BaseTextInput";
import { fieldStyles } from "./field-styles";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { ThemedText } from "./ThemedText";

interface FormFieldProps extends FieldFrameProps, BaseTextInputProps {
  icon?: LucideIcon;
  /** Shown in the bottom corner, such as "46 / 2000". */
  counter?: string;
}

export function FormField({
  label,
  labelHidden,
  error,
  hint,
  inverse = false,
  icon: Icon,
  counter,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} labelHidden={labelHidden} error={error} hint={hint} inverse={inverse}>
      <View
        style={[
          fieldStyles.box,
          Boolean(counter) && styles.boxWithCounter,
          inverse && styles.inverseBox,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {Icon ? (
          <Icon size={sizes.icon} color={inverse ? colors.primary300 : colors.textMuted} />
        ) : null}
        <BaseTextInput
          aria-label={label}
          placeholderTextColor={inverse ? colors.textInverseSecondary : colors.textMuted}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            inputProps.multiline && styles.multilineInput,
            inverse && styles.inverseInput,
            style,
          ]}
        />
        {counter ? (
          <ThemedText
            variant="metadata"
            color="textMuted"
            tabular
            maxFontSizeMultiplier={1.3}
            style={styles.counter}
          >
            {counter}
          </ThemedText>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithCounter: { paddingBottom: spacing.xl + spacing.xs },
  inverseBox: {
    minHeight: sizes.primaryControl,
    borderColor: colors.borderInverse,
    backgroundColor: colors.surfaceInverse,
  },
  inverseInput: { color: colors.textInverse },
  multilineInput: {
    minHeight: 88,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    textAlignVertical: "top",
  },
  counter: { position: "absolute", right: spacing.md, bottom: 6 },
});
