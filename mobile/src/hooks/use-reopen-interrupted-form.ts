import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { listDrafts } from "@/lib/database/drafts";
import type { FormDraft } from "@/lib/form-draft";
import { readOpenPickerKey } from "@/lib/photos/open-picker";
import { getActionDraftKey } from "@/lib/resolving/action-form";
import { useLinkStore } from "@/lib/state/link-store";

import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** On mount, reopens the report or action form that was on screen when the app ended. */
export function useReopenInterruptedForm(): void {
  const navigation = useNavigation();
  const { database } = useSession();
  const { keyValueStore, crashReporter } = useServices();

  const reopenForm = useEffectEvent(async () => {
    const [newestDraft] = await database.read((executor) => listDrafts(executor, ""));
    if (newestDraft === undefined) return;
    const { hazardId, isOpen } = newestDraft.value as FormDraft;
    // A link or a notification takes precedence. The exception is a return from the camera, when
    // Android delivers the link of the earlier launch again.
    const wasPickerOpen = (await readOpenPickerKey(keyValueStore)) !== null;
    if (!isOpen || !(navigation.isFocused() || wasPickerOpen)) return;

    useLinkStore.setState({ pendingLink: null });
    const isAction = newestDraft.key === getActionDraftKey(hazardId);
    for (const routeName of isAction ? ["HazardDetail", "ActionForm"] : ["NewReport"]) {
      navigation.dispatch(StackActions.push(routeName, { hazardId }));
    }
  });

  useEffect(() => {
    reopenForm().catch((error: unknown) => crashReporter.captureError(error, "sync"));
  }, [crashReporter]);
}
