import { zodResolver } from "@hookform/resolvers/zod";
import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EarlierFixesCard } from "@/components/hazard-detail/EarlierFixesCard";
import { IconText } from "@/components/hazards/IconText";
import {
  ButtonRow,
  ChipRow,
  LabeledButton,
  ModalSheet,
  SelectableChip,
  SelectField,
  SwitchRow,
} from "@/components/ui";
import { useReference } from "@/hooks/use-reference";
import { CATEGORIES } from "@/lib/hazards/workflow";
import { getAssigneeCandidates } from "@/lib/resolving/assignees";
import {
  buildReviewPayload,
  buildReviewSchema,
  getDefaultAssigneeId,
  getDefaultReviewValues,
  type ReviewValues,
} from "@/lib/resolving/review-form";
import { getZoneOptions } from "@/lib/resolving/zone-options";

import { AssigneePicker } from "./AssigneePicker";
import { RiskAssessmentFields } from "./RiskAssessmentFields";
import type { WorkflowSheetProps } from "./sheet-props";
import { useSaveChange } from "./use-save-change";

interface ReviewSheetProps extends WorkflowSheetProps {
  /** Receives the risk note, so that typed text carries over to the rejection. */
  onReject: (note: string) => void;
}

export function ReviewSheet({ hazard, onClose, onReject }: ReviewSheetProps) {
  const { t } = useTranslation(["hazards", "common"]);
  const { data: reference } = useReference();
  const { saveChange } = useSaveChange(hazard, { onSaved: onClose });
  const form = useForm<ReviewValues>({
    defaultValues: getDefaultReviewValues(hazard, reference),
    resolver: zodResolver(buildReviewSchema(hazard)),
  });
  const { control, setValue, formState } = form;
  const [category, recurring = false, zoneId = hazard.zoneId, assigneeId] = useWatch({
    control,
    name: ["category", "recurring", "zoneId", "assigneeId"],
  });
  const candidates = getAssigneeCandidates(reference, zoneId);
  const assignee = candidates.users.find(({ id }) => id === assigneeId);

  const submitForm = form.handleSubmit((values) =>
    saveChange({ type: "review_hazard", payload: buildReviewPayload(hazard, values) }),
  );

  function changeZone(newZoneId: string): void {
    setValue("zoneId", newZoneId, { shouldDirty: true });
    setValue("assigneeId", getDefaultAssigneeId(hazard, reference, newZoneId));
  }

  // The picker is often scrolled out of view, so the footer repeats its value and its error.
  const footer = (
    <>
      <IconText
        icon={UserRound}
        text={assignee ? t("review.goesTo", { name: assignee.name }) : t("assignee.required")}
        variant={!assignee && formState.isSubmitted ? "danger" : undefined}
      />
      <ButtonRow>
        <LabeledButton
          label={t("review.reject")}
          variant="secondary"
          onPress={() => onReject(form.getValues("riskNote"))}
        />
        <LabeledButton
          label={t("review.assign")}
          loading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ButtonRow>
    </>
  );

  return (
    <ModalSheet
      title={t("review.title", { refNo: hazard.refNo ?? "" })}
      subtitle={t("review.suggestedRisk", { risk: t(`common:risk.${hazard.reportedRisk}`) })}
      onClose={onClose}
      hasUnsavedChanges={Object.keys(formState.dirtyFields).length > 0}
      footer={footer}
    >
      <ChipRow>
        {CATEGORIES.map((name) => (
          <SelectableChip
            key={name}
            role="radio"
            label={t(`common:category.${name}`)}
            selected={name === category}
            onPress={() => setValue("category", name, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
      <RiskAssessmentFields form={form} reportedRisk={hazard.risk} />
      <AssigneePicker
        hazard={hazard}
        candidates={candidates}
        value={assigneeId}
        onChange={(id) => setValue("assigneeId", id, { shouldDirty: true })}
      />
      <SwitchRow
        icon={Repeat}
        title={t("recurring")}
        subtitle={t("review.recurringHint")}
        padded={false}
        value={recurring}
        onValueChange={(isRecurring) => setValue("recurring", isRecurring, { shouldDirty: true })}
      />
      <EarlierFixesCard hazard={hazard} />
      <SelectField
        label={t("filters.zone")}
        value={zoneId}
        options={getZoneOptions(reference, [hazard.plantId], hazard.zoneId)}
        onChange={changeZone}
      />
    </ModalSheet>
  );
}
