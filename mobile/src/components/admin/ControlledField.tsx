import type { ComponentProps, ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

import { FormField } from "@/components/ui";
import { useAdminErrorMessage } from "@/hooks/use-admin-error-message";

interface ControlledFieldProps<Input extends FieldValues, Output> extends ComponentProps<
  typeof FormField
> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function ControlledField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Input, Output>): ReactElement {
  const getErrorMessage = useAdminErrorMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FormField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ? getErrorMessage(error.message) : undefined}
    />
  );
}
