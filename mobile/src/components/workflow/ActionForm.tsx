import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ReturnReasonBanner } from "@/components/hazard-detail/ReturnReasonBanner";
import { HazardHeadline } from "@/components/hazards/HazardHeadline";
import { IconText } from "@/components/hazards/IconText";
import { useDraftAutosave, type DraftStore } from "@/components/report/use-draft-autosave";
import {
  InlineBanner,
  LabeledButton,
  ScreenHeader,
  ScreenLayout,
  SurfaceCard,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useIsAttachingPhotos } from "@/hooks/use-photo-picker";
import { getAvailableCommands } from "@/lib/hazards/commands";
import { addActionSchema } from "@/lib/hazards/schemas";
import type { LocalHazard } from "@/lib/hazards/types";
import { createId } from "@/lib/ids";
import {
  getActionDraftKey,
  getEmptyActionValues,
  hasActionContent,
  type ActionValues,
} from "@/lib/resolving/action-form";

import { ActionFields } from "./ActionFields";
import { useConfirmDraftDiscard } from "./use-confirm-draft-discard";
import { useSaveChange } from "./use-save-change";

interface ActionFormProps {
  hazard: LocalHazard;
  /** Today at the hazard's plant, as yyyy-MM-dd. */
  today: string;
  draft: ActionValues | null;
  draftStore: DraftStore<ActionValues>;
}

/** Every edit is stored as a draft, so leaving the form or killing the app loses nothing. */
export function ActionForm({ hazard, today, draft, draftStore }: ActionFormProps) {
  const { t } = useTranslation("hazards");
  const navigation = useNavigation();
  const confirmDraftDiscard = useConfirmDraftDiscard();
  const user = useCurrentUser();
  const { saveChange } = useSaveChange(hazard, {
    draftKey: getActionDraftKey(hazard.id),
    onSaved: navigation.goBack,
  });
  const [isDraftRestored, setDraftRestored] = useState(draft !== null && hasActionContent(draft));
  const form = useForm<ActionValues>({
    defaultValues: draft ?? getEmptyActionValues(today),
    resolver: zodResolver(addActionSchema),
  });
  const { control, handleSubmit, reset, formState } = form;
  const autosave = useDraftAutosave({
    hazardId: hazard.id,
    form,
    draftStore,
    hasContent: hasActionContent,
  });
  const isAttachingPhotos = useIsAttachingPhotos();
  const isAllowed = getAvailableCommands(hazard, user).some(
    ({ type, blockedReason }) => type === "add_action" && !blockedReason,
  );

  const submitForm = handleSubmit(async (values) => {
    autosave.setEnabled(false);
    await saveChange({ type: "add_action", payload: { ...values, actionId: createId() } });
    // The form is still open if the save failed.
    autosave.setEnabled(true);
  });

  async function discardDraft(): Promise<void> {
    if (!(await confirmDraftDiscard())) return;
    reset(getEmptyActionValues(today));
    setDraftRestored(false);
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t("actionForm.title")} dismissIcon="close" />}
      footer={
        <>
          {/* The field with the error may be scrolled out of view. */}
          {Object.keys(formState.errors).length > 0 ? (
            <IconText icon={CircleAlert} variant="danger" text={t("actionForm.incomplete")} />
          ) : null}
          {isAllowed ? null : (
            <InlineBanner variant="warning" message={t("actionForm.notAllowed")} />
          )}
          <LabeledButton
            label={t("actionForm.submit")}
            disabled={!isAllowed || isAttachingPhotos}
            loading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <SurfaceCard>
        <HazardHeadline hazard={hazard} />
      </SurfaceCard>
      {isDraftRestored ? (
        <InlineBanner
          variant="info"
          message={t("actionForm.draftRestored")}
          action={{ label: t("actionForm.startOver"), onPress: () => void discardDraft() }}
        />
      ) : null}
      <ReturnReasonBanner hazard={hazard} />
      <ActionFields
        hazard={hazard}
        control={control}
        today={today}
        onBeforePick={autosave.saveNow}
      />
    </ScreenLayout>
  );
}
