import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LabeledButton, ModalSheet } from "@/components/ui";
import { useReference } from "@/hooks/use-reference";
import { assignHazardSchema } from "@/lib/hazards/schemas";
import { LIMITS } from "@/lib/hazards/workflow";
import { getAssigneeCandidates, suggestAssigneeId } from "@/lib/resolving/assignees";

import { AssigneePicker } from "./AssigneePicker";
import type { WorkflowSheetProps } from "./sheet-props";
import { TextAreaField } from "./TextAreaField";
import { useSaveChange } from "./use-save-change";

export function ReassignSheet({ hazard, onClose }: WorkflowSheetProps) {
  const { t } = useTranslation("hazards");
  const { data: reference } = useReference();
  const { saveChange } = useSaveChange(hazard, { onSaved: onClose });
  const candidates = getAssigneeCandidates(reference, hazard.zoneId, hazard.assigneeId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { assigneeId: suggestAssigneeId(candidates.users) ?? "", note: "" },
    resolver: zodResolver(assignHazardSchema),
  });
  const submitForm = handleSubmit((payload) => saveChange({ type: "assign_hazard", payload }));

  return (
    <ModalSheet
      title={t("reassign.title", { refNo: hazard.refNo })}
      subtitle={t("reassign.subtitle")}
      onClose={onClose}
      hasUnsavedChanges={Boolean(formState.dirtyFields.note)}
      footer={
        <LabeledButton
          label={t("review.assign")}
          disabled={candidates.users.length === 0}
          loading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <Controller
        control={control}
        name="assigneeId"
        render={({ field, fieldState }) => (
          <AssigneePicker
            hazard={hazard}
            candidates={candidates}
            value={field.value}
            onChange={field.onChange}
            hasError={fieldState.invalid}
          />
        )}
      />
      <TextAreaField control={control} name="note" label={t("reassign.note")} limit={LIMITS.note} />
    </ModalSheet>
  );
}
