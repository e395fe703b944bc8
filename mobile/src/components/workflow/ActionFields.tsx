import { Controller, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EarlierFixesCard } from "@/components/hazard-detail/EarlierFixesCard";
import { PhotoField } from "@/components/report/PhotoField";
import { DateField, FieldFrame } from "@/components/ui";
import type { LocalHazard } from "@/lib/hazards/types";
import { LIMITS } from "@/lib/hazards/workflow";
import type { ActionValues } from "@/lib/resolving/action-form";

import { ControlTypePicker } from "./ControlTypePicker";
import { TextAreaField } from "./TextAreaField";

interface ActionFieldsProps {
  hazard: LocalHazard;
  control: Control<ActionValues>;
  today: string;
  onBeforePick: () => Promise<void>;
}

export function ActionFields({ hazard, control, today, onBeforePick }: ActionFieldsProps) {
  const { t } = useTranslation("hazards");

  function renderPhotoField(kind: "before" | "after") {
    const label = t(`actionForm.${kind}Photos`);
    return (
      <Controller
        control={control}
        name={`${kind}PhotoIds`}
        render={({ field, fieldState }) => (
          <FieldFrame
            label={label}
            error={fieldState.invalid ? t("actionForm.afterPhotoRequired") : undefined}
          >
            <PhotoField
              label={label}
              photoIds={field.value}
              onChange={field.onChange}
              maxCount={LIMITS[`${kind}Photos`].max}
              recoveryKey={`${hazard.id}:${kind}`}
              onBeforePick={onBeforePick}
            />
          </FieldFrame>
        )}
      />
    );
  }

  return (
    <>
      <TextAreaField
        control={control}
        name="description"
        label={t("actionForm.description")}
        placeholder={t("actionForm.descriptionPlaceholder")}
        limit={LIMITS.actionDescription}
      />
      {renderPhotoField("after")}
      {renderPhotoField("before")}
      <Controller
        control={control}
        name="completedOn"
        render={({ field, fieldState }) => (
          <DateField
            label={t("actionForm.completedOn")}
            value={field.value}
            onChange={field.onChange}
            maximumDate={today}
            error={fieldState.invalid ? t("validation.inFuture") : undefined}
          />
        )}
      />
      <EarlierFixesCard hazard={hazard} />
      <Controller
        control={control}
        name="controlType"
        render={({ field }) => (
          <ControlTypePicker value={field.value ?? null} onChange={field.onChange} />
        )}
      />
      <TextAreaField
        control={control}
        name="rootCause"
        label={t("actionForm.rootCause")}
        placeholder={t("actionForm.rootCausePlaceholder")}
        limit={LIMITS.note}
      />
    </>
  );
}
