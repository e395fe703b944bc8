import { zodResolver } from "@hookform/resolvers/zod";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LabeledButton, ModalSheet, SwitchRow } from "@/components/ui";
import { rejectHazardSchema } from "@/lib/hazards/schemas";
import type { HazardListItem } from "@/lib/hazards/types";
import { LIMITS } from "@/lib/hazards/workflow";

import { DuplicatePicker } from "./DuplicatePicker";
import type { WorkflowSheetProps } from "./sheet-props";
import { TextAreaField } from "./TextAreaField";
import { useSaveChange } from "./use-save-change";

export function RejectSheet({
  hazard,
  onClose,
  initialNote,
}: WorkflowSheetProps & { initialNote: string }) {
  const { t } = useTranslation("hazards");
  const { saveChange } = useSaveChange(hazard, { onSaved: onClose });
  const [isDuplicate, setDuplicate] = useState(false);
  const [original, setOriginal] = useState<HazardListItem | null>(null);
  const [isOriginalMissing, setOriginalMissing] = useState(false);
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    defaultValues: { note: initialNote },
    resolver: zodResolver(rejectHazardSchema),
  });
  const note = useWatch({ control, name: "note" });

  function changeOriginal(newOriginal: HazardListItem | null): void {
    setOriginal(newOriginal);
    setValue("duplicateOfId", newOriginal?.id);
    setOriginalMissing(false);
    clearErrors();
  }

  function toggleDuplicate(isOn: boolean): void {
    setDuplicate(isOn);
    changeOriginal(null);
  }

  function submitForm(): void {
    if (isDuplicate && !original) setOriginalMissing(true);
    else void handleSubmit((payload) => saveChange({ type: "reject_hazard", payload }))();
  }

  return (
    <ModalSheet
      title={t("reject.title", { refNo: hazard.refNo ?? "" })}
      subtitle={t("reject.subtitle")}
      onClose={onClose}
      hasUnsavedChanges={Boolean(note)}
      footer={
        <LabeledButton
          label={t("reject.submit")}
          variant="danger"
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SwitchRow
        icon={Copy}
        title={t("reject.duplicate")}
        subtitle={t("reject.duplicateHint")}
        padded={false}
        value={isDuplicate}
        onValueChange={toggleDuplicate}
      />
      {isDuplicate ? (
        <DuplicatePicker
          hazard={hazard}
          value={original}
          onChange={changeOriginal}
          hasError={isOriginalMissing}
        />
      ) : null}
      <TextAreaField
        control={control}
        name="note"
        label={t(isDuplicate ? "reject.noteOptional" : "reject.note")}
        limit={LIMITS.note}
      />
    </ModalSheet>
  );
}
