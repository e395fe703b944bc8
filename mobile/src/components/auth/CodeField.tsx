import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { FieldFrame, ThemedText } from "@/components/ui";
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from "@/lib/auth/sign-in-schema";
import { colors, radii, sizes } from "@/theme";

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One real input over a box for each digit, so that paste and autofill work. */
export function CodeField({ label, value, error, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} error={error} inverse>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(error) && styles.invalidBox,
                isFocused && index === value.length && styles.activeBox,
              ]}
            >
              <ThemedText
                variant="pageTitle"
                color="textInverse"
                tabular
                maxFontSizeMultiplier={1.3}
              >
                {value[index]}
              </ThemedText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChange(normalizeSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: 6 },
  box: {
    flex: 1,
    height: sizes.primaryControl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.borderInverse,
    backgroundColor: colors.surfaceInverse,
  },
  activeBox: { borderColor: colors.primary300 },
  invalidBox: { borderColor: colors.dangerInverse },
  // Not 0: iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: colors.transparent, opacity: 0.02 },
});
