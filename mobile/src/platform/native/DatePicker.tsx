import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { colors } from "@/theme";

import type { DatePickerProps } from "../date-picker";

/** A calendar below the field on iOS, and a dialog on Android. */
export function DatePicker({
  label,
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { i18n } = useTranslation();
  // Android resets the open dialog whenever a handler's identity changes, so keep the first ones.
  const [handlers] = useState(() => ({
    onValueChange: (_event: unknown, date: Date) => onSelect(date),
    onDismiss,
  }));
  const dateProps = { mode: "date", value, maximumDate, ...handlers } as const;

  if (Platform.OS === "android") {
    return <DateTimePicker {...dateProps} />;
  }
  return (
    <DateTimePicker
      {...dateProps}
      accessibilityLabel={label}
      display="inline"
      locale={i18n.language}
      themeVariant="light"
      accentColor={colors.primary700}
    />
  );
}
