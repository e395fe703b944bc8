import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ReturnReasonBanner } from "@/components/hazard-detail/ReturnReasonBanner";
import { IconText } from "@/components/hazards/IconText";
import {
  InlineBanner,
  LabeledButton,
  ScreenHeader,
  ScreenLayout,
  ThemedText,
  useConfirm,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { getAvailableCommands } from "@/lib/hazards/commands";
import { addActionSchema } from "@/lib/hazards/schemas";
import type { LocalHazard } from "@/lib/hazards/types";
import { createId } from "@/lib/ids";
import {
  getActionDraftKey,
  getEmptyActionValues,
  type ActionValues,
} from "@/lib/resolving/action-form";

import { ActionFields } from "./ActionFields";
import { useSaveChange } from "./use-save-change";

interface ActionFormProps {
  hazard: LocalHazard;
  /** Today at the hazard's plant, as yyyy-MM-dd. */
  today: string;
  draft: ActionValues | null;
  storeDraft: (values: ActionValues) => Promise<void>;
}

/** Every edit is stored as a draft, so leaving the form or killing the app loses nothing. */
export function ActionForm({ hazard, today, draft, storeDraft }: ActionFormProps) {
  const { t } = useTranslation(["hazards", "common"]);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const user = useCurrentUser();
  const { saveChange } = useSaveChange(hazard, {
    draftKey: getActionDraftKey(hazard.id),
    onSaved: navigation.goBack,
  });
  const [isDraftRestored, setDraftRestored] = useState(draft !== null);
  const { control, handleSubmit, subscribe, getValues, reset, formState } = useForm<ActionValues>({
    defaultValues: draft ?? getEmptyActionValues(today),
    resolver: zodResolver(addActionSchema),
  });
  const isAllowed = getAvailableCommands(hazard, user).some(
    ({ type, blockedReason }) => type === "add_action" && !blockedReason,
  );

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => void storeDraft(values) }),
    [subscribe, storeDraft],
  );

  const submitForm = handleSubmit((values) =>
    saveChange({ type: "add_action", payload: { ...values, actionId: createId() } }),
  );

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("actionForm.startOverTitle"),
      message: t("actionForm.startOverMessage"),
      confirmLabel: t("common:actions.discard"),
      destructive: true,
    });
    if (!isConfirmed) return;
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
            disabled={!isAllowed}
            loading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ThemedText variant="supporting" color="textSecondary" numberOfLines={2}>
        {[hazard.refNo, hazard.description].filter(Boolean).join(" · ")}
      </ThemedText>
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
        onBeforePick={() => storeDraft(getValues())}
      />
    </ScreenLayout>
  );
}
