import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { colors, inputTextStyle, sizes } from "@/theme";

import { fieldStyles } from "./field-styles";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value extends string> extends FieldFrameProps {
  value: Value | null;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
  testID?: string;
}

export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  placeholder,
  disabled = false,
  testID,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label, error } = frameProps;
  const isWheel = Platform.OS === "ios";
  const selectedOption = options.find((option) => option.value === value);
  const displayedText = selectedOption?.label ?? placeholder ?? t("actions.select");

  function handleValueChange(pickedValue: string): void {
    const option = options.find((candidate) => candidate.value === pickedValue);
    if (option && option !== selectedOption) {
      onChange(option.value);
    }
  }

  const box = (
    <View
      aria-hidden={!isWheel}
      style={[
        fieldStyles.box,
        isWheelOpen && fieldStyles.focused,
        Boolean(error) && fieldStyles.invalid,
        disabled && styles.disabledBox,
      ]}
    >
      <ThemedText
        color={selectedOption ? "textPrimary" : "textMuted"}
        numberOfLines={2}
        style={fieldStyles.value}
      >
        {displayedText}
      </ThemedText>
      <ChevronDown size={sizes.icon} color={colors.textMuted} />
    </View>
  );

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={selectedOption?.value ?? ""}
      onValueChange={handleValueChange}
      style={isWheel ? undefined : styles.overlay}
      itemStyle={styles.wheelItem}
      testID={testID}
    >
      {selectedOption ? null : <Picker.Item label={displayedText} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  // iOS draws the picker as a wheel, which opens below the box. Android opens a dialog on a tap.
  return (
    <FieldFrame {...frameProps}>
      {isWheel ? (
        <View>
          <Touchable
            role="combobox"
            aria-label={label}
            aria-valuetext={displayedText}
            aria-expanded={isWheelOpen}
            disabled={disabled}
            onPress={() => setIsWheelOpen(!isWheelOpen)}
          >
            {box}
          </Touchable>
          {isWheelOpen && !disabled ? picker : null}
        </View>
      ) : (
        <View>
          {box}
          {picker}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  disabledBox: { backgroundColor: colors.controlTrack },
  // Not 0: TalkBack skips a fully transparent view.
  overlay: { ...StyleSheet.absoluteFill, width: "100%", height: "100%", opacity: 0.01 },
  wheelItem: { ...inputTextStyle, color: colors.textPrimary },
});
