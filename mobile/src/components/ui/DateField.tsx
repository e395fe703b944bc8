import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { useState, type ReactElement } from "react";

import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import { colors, sizes } from "@/theme";

import { fieldStyles } from "./field-styles";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

/** All dates have the form "yyyy-MM-dd". */
interface DateFieldProps extends FieldFrameProps {
  value: string;
  onChange: (value: string) => void;
  maximumDate?: string;
  testID?: string;
}

export function DateField({
  value,
  onChange,
  maximumDate,
  testID,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;

  function handleSelect(date: Date): void {
    setIsOpen(false);
    onChange(formatISO(date, { representation: "date" }));
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}, ${formatDate(value)}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[
          fieldStyles.box,
          isOpen && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
        testID={testID}
      >
        <Calendar size={sizes.icon} color={colors.primary700} />
        <ThemedText style={fieldStyles.value}>{formatDate(value)}</ThemedText>
      </Touchable>
      {isOpen ? (
        <DatePicker
          label={label}
          value={parseISO(value)}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
}
