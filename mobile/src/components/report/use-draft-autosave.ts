import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import type { FormDraft } from "@/lib/form-draft";

export interface DraftStore<Values> {
  saveDraft: (draft: FormDraft<Values>) => Promise<void>;
  clearDraft: () => Promise<void>;
}

interface DraftAutosaveOptions<Values extends FieldValues> {
  hazardId: string;
  form: UseFormReturn<Values>;
  draftStore: DraftStore<Values>;
  hasContent: (values: Values) => boolean;
}

interface DraftAutosave {
  /** Never rejects: a full disk must not keep the picker from opening. */
  saveNow: () => Promise<void>;
  /** Disable before submitting, or leaving the screen would store the draft again. */
  setEnabled: (isEnabled: boolean) => void;
}

/** Stores the form on every change. On leaving the screen, keeps the draft only if it has content. */
export function useDraftAutosave<Values extends FieldValues>({
  hazardId,
  form,
  draftStore,
  hasContent,
}: DraftAutosaveOptions<Values>): DraftAutosave {
  const { t } = useTranslation("report");
  const navigation = useNavigation();
  const isEnabled = useRef(true);

  async function storeDraft(isOpen: boolean) {
    if (!isEnabled.current) return;
    const values = form.getValues();
    try {
      if (!isOpen && !hasContent(values)) return await draftStore.clearDraft();
      await draftStore.saveDraft({ hazardId, values, isOpen });
      if (!isOpen) showToast(t("drafts.saved"));
    } catch {
      showToast(t("drafts.saveFailed"), "error");
    }
  }

  const storeCurrentDraft = useEffectEvent((isOpen: boolean) => void storeDraft(isOpen));

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => storeCurrentDraft(true) }),
    [form],
  );
  useEffect(
    () => navigation.addListener("beforeRemove", () => storeCurrentDraft(false)),
    [navigation],
  );

  const setEnabled = useCallback((value: boolean) => {
    isEnabled.current = value;
  }, []);

  return { saveNow: () => storeDraft(true), setEnabled };
}
