import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "@/components/ui";
import { countCharacters } from "@/lib/hazards/text";

// The counter appears only once the maximum is near enough to matter.
const COUNTER_THRESHOLD = 0.8;

interface TextAreaFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  limit: { min: number; max: number };
  placeholder?: string;
  hint?: string;
  /** Replaces the general message for an empty value. */
  requiredMessage?: string;
}

/** A multi-line field of a form, which turns the schema's error codes into the user's words. */
export function TextAreaField<Values extends FieldValues, Output>({
  control,
  name,
  limit,
  requiredMessage,
  ...fieldProps
}: TextAreaFieldProps<Values, Output>) {
  const { t } = useTranslation("hazards");
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? "";
  const characterCount = countCharacters(text);

  function describeError(): string {
    if (error?.message === "too_long") return t("validation.tooLong", { max: limit.max });
    if (limit.min > 1) return t("validation.tooShort", { min: limit.min });
    return requiredMessage ?? t("validation.required");
  }

  return (
    <FormField
      {...fieldProps}
      ref={ref}
      multiline
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ? describeError() : undefined}
      counter={
        characterCount > limit.max * COUNTER_THRESHOLD
          ? `${characterCount} / ${limit.max}`
          : undefined
      }
    />
  );
}
