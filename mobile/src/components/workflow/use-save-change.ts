import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import type { Change } from "@/lib/hazards/changes";
import type { LocalHazard } from "@/lib/hazards/types";

import { useSubmitChange } from "@/hooks/use-submit-change";

export type WorkflowChange = Exclude<Change, { type: "create_hazard" | "confirm_hazard" }>;

interface SaveOptions {
  onSaved?: () => void;
  draftKey?: string;
}

/** Saves changes to the version of a hazard that the user saw, and tells the user the outcome. */
export function useSaveChange(
  { id: hazardId, version }: LocalHazard,
  { onSaved, draftKey }: SaveOptions = {},
) {
  const { t } = useTranslation("hazards");
  const submitChange = useSubmitChange();

  async function saveChange(change: WorkflowChange): Promise<void> {
    try {
      await submitChange.mutateAsync({ ...change, hazardId, version, draftKey });
    } catch {
      showToast(t("saveFailed"), "error");
      return;
    }
    showToast(t(`saved.${change.type}`), "done");
    onSaved?.();
  }

  return { saveChange, isSaving: submitChange.isPending };
}
