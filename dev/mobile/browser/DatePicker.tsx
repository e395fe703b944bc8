import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";

import type { DatePickerProps } from "@/platform/date-picker";
import { colors, radii, sizes, spacing } from "@/theme";

function formatInputValue(date: Date | undefined): string | undefined {
  return date && formatISO(date, { representation: "date" });
}

export function DatePicker({ label, value, maximumDate, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      data-testid="date-picker"
      required
      defaultValue={formatInputValue(value)}
      max={formatInputValue(maximumDate)}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onSelect(parseISO(target.value));
        }
      }}
      style={{
        minHeight: sizes.touchTarget,
        paddingInline: spacing.gutter,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radii.input,
        font: "inherit",
      }}
    />
  );
}
