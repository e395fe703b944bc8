import { zodResolver } from "@hookform/resolvers/zod";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import EyeOff from "lucide-react-native/icons/eye-off";
import Siren from "lucide-react-native/icons/siren";
import { useCallback } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRefusalMessage } from "@/components/sync/use-refusal-message";
import {
  InlineBanner,
  LabeledButton,
  ScreenHeader,
  ScreenLayout,
  SurfaceCard,
  SwitchRow,
  ThemedText,
} from "@/components/ui";
import { useIsAttachingPhotos } from "@/hooks/use-photo-picker";
import { useSubmitChange } from "@/hooks/use-submit-change";
import { createHazardSchema } from "@/lib/hazards/schemas";
import type { OutboxEntry } from "@/lib/hazards/types";
import { LIMITS } from "@/lib/hazards/workflow";
import {
  getReportDraftKey,
  hasReportContent,
  type ReportPayload,
  type ReportValues,
} from "@/lib/report/report-draft";

import { CategoryPicker } from "./CategoryPicker";
import { DescriptionField } from "./DescriptionField";
import { LinkedZoneResolver } from "./LinkedZoneResolver";
import { LocationCard } from "./LocationCard";
import { PhotoField } from "./PhotoField";
import { RiskPicker } from "./RiskPicker";
import { useDraftAutosave, type DraftStore } from "./use-draft-autosave";

const REQUIRED_FIELDS = ["zoneId", "risk", "description"] as const;

interface ReportFormProps {
  hazardId: string;
  initialValues: ReportValues;
  /** From a zone link. Its zone is filled in once it is known. */
  qrToken?: string;
  /** The refused report that this one replaces. */
  refusedEntry?: OutboxEntry;
  draftStore: DraftStore<ReportValues>;
  onSubmitted: () => void;
}

export function ReportForm({
  hazardId,
  initialValues,
  qrToken,
  refusedEntry,
  draftStore,
  onSubmitted,
}: ReportFormProps) {
  const { t } = useTranslation("report");
  const refusalMessage = useRefusalMessage(refusedEntry);
  const submitChange = useSubmitChange();
  const form = useForm<ReportPayload>({
    defaultValues: initialValues,
    resolver: zodResolver(createHazardSchema),
  });
  const autosave = useDraftAutosave({ hazardId, form, draftStore, hasContent: hasReportContent });
  const isAttachingPhotos = useIsAttachingPhotos();

  const { control } = form;
  const { errors, isSubmitting } = form.formState;
  const { field: zoneId } = useController({ control, name: "zoneId" });
  const { field: photoIds } = useController({ control, name: "photoIds" });
  const { field: category } = useController({ control, name: "category" });
  const { field: risk } = useController({ control, name: "risk" });
  const { field: description } = useController({ control, name: "description" });
  const { field: confidential } = useController({ control, name: "confidential" });
  const hasPhoto = photoIds.value.length > 0;
  // Stable, so that typing a description does not re-render the memoised location pickers.
  const { onChange: setZoneId } = zoneId;
  const changeZone = useCallback((id: string | null) => setZoneId(id ?? ""), [setZoneId]);

  async function submitReport(payload: ReportPayload) {
    autosave.setEnabled(false);
    try {
      await submitChange.mutateAsync({
        type: "create_hazard",
        hazardId,
        payload,
        draftKey: getReportDraftKey(hazardId),
        replacesChangeId: refusedEntry?.id,
      });
    } catch {
      // The footer shows the failure, and the form keeps its values.
      autosave.setEnabled(true);
      return;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    onSubmitted();
  }

  function getFooterMessage(): string | null {
    if (!hasPhoto) return t("errors.photoRequired");
    // The invalid fields may be scrolled out of view.
    const invalidFields = REQUIRED_FIELDS.filter((name) => errors[name]).map((name) =>
      t(`errors.fields.${name}`),
    );
    if (invalidFields.length > 0) return t("errors.summary", { fields: invalidFields.join(", ") });
    return submitChange.isError ? t("form.saveFailed") : null;
  }

  const footerMessage = getFooterMessage();
  const descriptionErrorKey =
    errors.description?.message === "too_long" ? "descriptionTooLong" : "descriptionTooShort";

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t(refusedEntry ? "form.correctTitle" : "form.title")}
          dismissIcon="close"
        />
      }
      footer={
        <>
          {footerMessage ? (
            <ThemedText
              aria-live="polite"
              variant="label"
              align="center"
              color={hasPhoto ? "danger" : "textSecondary"}
            >
              {footerMessage}
            </ThemedText>
          ) : null}
          <LabeledButton
            label={t("form.submit")}
            disabled={!hasPhoto || isAttachingPhotos}
            loading={isSubmitting}
            onPress={() => void form.handleSubmit(submitReport)()}
          />
        </>
      }
    >
      {refusedEntry ? (
        <InlineBanner variant="danger" title={t("form.refusedTitle")} message={refusalMessage} />
      ) : null}
      {qrToken ? (
        <LinkedZoneResolver
          qrToken={qrToken}
          hasZone={zoneId.value !== ""}
          onResolve={zoneId.onChange}
        />
      ) : null}
      <LocationCard
        zoneId={zoneId.value}
        onChange={changeZone}
        error={errors.zoneId ? t("errors.zoneRequired") : undefined}
      />
      <PhotoField
        label={t("form.photos")}
        photoIds={photoIds.value}
        onChange={photoIds.onChange}
        maxCount={LIMITS.hazardPhotos.max}
        recoveryKey={hazardId}
        onBeforePick={autosave.saveNow}
      />
      <CategoryPicker value={category.value} onChange={category.onChange} />
      <RiskPicker
        value={risk.value}
        onChange={risk.onChange}
        error={errors.risk ? t("errors.riskRequired") : undefined}
      />
      {risk.value === "High" ? (
        <InlineBanner
          variant="danger"
          icon={Siren}
          title={t("form.highRiskTitle")}
          message={t("form.highRiskMessage")}
        />
      ) : null}
      <DescriptionField
        value={description.value}
        onChange={description.onChange}
        category={category.value}
        error={
          errors.description ? t(`errors.${descriptionErrorKey}`, LIMITS.description) : undefined
        }
      />
      <SurfaceCard padded={false}>
        <SwitchRow
          icon={EyeOff}
          title={t("form.confidential")}
          subtitle={t("form.confidentialMessage")}
          value={confidential.value === true}
          onValueChange={confidential.onChange}
        />
      </SurfaceCard>
    </ScreenLayout>
  );
}
