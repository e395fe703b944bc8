import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { showToast } from "@/components/ui";
import { getErrorCode } from "@/hooks/use-admin-error-message";
import { ApiError } from "@/lib/api/errors";

// Only the server checks these formats, and it reports each one as `invalid_input`.
const FORMAT_CODES_BY_FIELD: Record<string, string> = {
  email: "email_format",
  phone: "phone_format",
  emergencyPhone: "phone_format",
};

interface AdminFormOptions<Input extends FieldValues, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  save: (values: Output) => Promise<Saved>;
  onClose: () => void;
  onSaved?: (saved: Saved) => void;
}

/** A sheet's form. It closes once saved, and shows a refusal beside the field that caused it. */
export function useAdminForm<Input extends FieldValues, Output, Saved>({
  schema,
  defaultValues,
  save,
  onClose,
  onSaved,
}: AdminFormOptions<Input, Output, Saved>) {
  const { t } = useTranslation("admin");
  const { control, formState, handleSubmit, setError } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  async function saveAndClose(values: Output): Promise<void> {
    const saved = await save(values);
    showToast(t("saved"));
    onClose();
    onSaved?.(saved);
  }

  function showRefusal(error: unknown): void {
    const code = getErrorCode(error);
    const refusedFields = error instanceof ApiError ? Object.keys(error.fields ?? {}) : [];
    const fields = refusedFields.filter((field) => field in defaultValues);
    for (const field of fields) {
      const formatCode = code === "invalid_input" ? FORMAT_CODES_BY_FIELD[field] : undefined;
      setError(field as Path<Input>, { message: formatCode ?? code }, { shouldFocus: true });
    }
    if (fields.length === 0) {
      setError("root", { message: code });
    }
  }

  return {
    control,
    sheetProps: {
      hasUnsavedChanges: formState.isDirty,
      isSaving: formState.isSubmitting,
      error: formState.errors.root?.message,
      onSave: () => void handleSubmit((values) => saveAndClose(values).catch(showRefusal))(),
      onClose,
    },
  };
}
