import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, sizes } from "@/theme";

import { BaseTextInput } from "./BaseTextInput";
import { fieldStyles } from "./field-styles";
import { IconButton } from "./IconButton";

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  testID,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused, style]}>
      <Search size={sizes.icon} color={colors.textMuted} />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={fieldStyles.input}
        testID={testID}
      />
      {value ? (
        <IconButton icon={X} label={t("actions.clearSearch")} onPress={() => onChangeText("")} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget, paddingRight: 0 },
});
