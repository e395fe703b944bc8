import { useState } from "react";
import { useTranslation } from "react-i18next";

import { HazardUnavailable } from "@/components/hazard-detail/HazardUnavailable";
import { ScreenHeader, ScreenLayout, SkeletonList } from "@/components/ui";
import { ActionForm } from "@/components/workflow/ActionForm";
import { useDraft } from "@/hooks/use-draft";
import { useHazard } from "@/hooks/use-hazard";
import { useReference } from "@/hooks/use-reference";
import type { FormDraft } from "@/lib/form-draft";
import { getPlantDate } from "@/lib/hazards/plant-date";
import { getActionDraftKey, type ActionValues } from "@/lib/resolving/action-form";
import type { RootScreenProps } from "@/navigation/types";

export function ActionFormScreen({ route }: RootScreenProps<"ActionForm">) {
  const { hazardId } = route.params;
  const { t } = useTranslation("hazards");
  const { data: hazard, error, refetch } = useHazard(hazardId);
  const { data: reference, isPending: isReferencePending } = useReference();
  const { draft, isLoading, saveDraft, clearDraft } = useDraft<FormDraft<ActionValues>>(
    getActionDraftKey(hazardId),
  );
  const [openedAt] = useState(Date.now);

  if (!hazard || isLoading || isReferencePending) {
    return (
      <ScreenLayout header={<ScreenHeader title={t("actionForm.title")} dismissIcon="close" />}>
        {error ? (
          <HazardUnavailable error={error} onRetry={() => void refetch()} />
        ) : (
          <SkeletonList />
        )}
      </ScreenLayout>
    );
  }
  // The server judges `completedOn` by the plant's date.
  const plant = reference?.plants.find(({ id }) => id === hazard.plantId);
  const utcOffsetMinutes = plant?.utcOffsetMinutes ?? -new Date().getTimezoneOffset();
  return (
    <ActionForm
      hazard={hazard}
      today={getPlantDate(openedAt, utcOffsetMinutes)}
      draft={draft?.values ?? null}
      draftStore={{ saveDraft, clearDraft }}
    />
  );
}
