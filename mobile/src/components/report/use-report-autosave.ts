import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { hasReportContent, type ReportDraft, type ReportPayload } from "@/lib/report/report-draft";

export interface ReportDraftStore {
  saveDraft: (draft: ReportDraft) => Promise<void>;
  clearDraft: () => Promise<void>;
}

interface ReportAutosaveOptions {
  hazardId: string;
  form: UseFormReturn<ReportPayload>;
  draftStore: ReportDraftStore;
}

interface ReportAutosave {
  /** Never rejects: a full disk must not keep the picker from opening. */
  saveNow: () => Promise<void>;
  /** Disable before submitting, or leaving the screen would store the draft again. */
  setEnabled: (isEnabled: boolean) => void;
}

/** Stores the form on every change. On leaving the screen, keeps the draft only if it has content. */
export function useReportAutosave({
  hazardId,
  form,
  draftStore,
}: ReportAutosaveOptions): ReportAutosave {
  const { t } = useTranslation("report");
  const navigation = useNavigation();
  const isEnabled = useRef(true);

  async function storeDraft(isOpen: boolean) {
    if (!isEnabled.current) return;
    const values = form.getValues();
    try {
      if (!isOpen && !hasReportContent(values)) return await draftStore.clearDraft();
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
