import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { LabeledButton, ModalSheet } from "@/components/ui";

import type { WorkflowSheetProps } from "./sheet-props";
import { TextAreaField } from "./TextAreaField";
import { useSaveChange, type WorkflowChange } from "./use-save-change";

export interface NoteSheetProps extends WorkflowSheetProps {
  title: string;
  subtitle?: string;
  field: {
    label: string;
    limit: { min: number; max: number };
    placeholder?: string;
    hint?: string;
  };
  noteSchema: z.ZodString;
  submitLabel: string;
  buildChange: (note: string) => WorkflowChange;
  /** The initial text, and the stored draft that saving deletes. */
  draft?: { key: string; text: string };
  children?: ReactNode;
}

/** A sheet for a change whose only input is one piece of text. */
export function NoteSheet({
  hazard,
  onClose,
  title,
  subtitle,
  field,
  noteSchema,
  submitLabel,
  buildChange,
  draft,
  children,
}: NoteSheetProps) {
  const { saveChange } = useSaveChange(hazard, { onSaved: onClose, draftKey: draft?.key });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { note: draft?.text ?? "" },
    resolver: zodResolver(z.object({ note: noteSchema })),
  });
  const submitForm = handleSubmit(({ note }) => saveChange(buildChange(note)));

  return (
    <ModalSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <LabeledButton
          label={submitLabel}
          loading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      {children}
      <TextAreaField control={control} name="note" {...field} />
    </ModalSheet>
  );
}
