import { useTranslation } from "react-i18next";

import { requestConfirmation, type ConfirmOptions } from "@/lib/state/confirm-store";

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return requestConfirmation;
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    requestConfirmation({
      title: t("discardChanges.title"),
      message: t("discardChanges.message"),
      confirmLabel: t("actions.discard"),
      cancelLabel: t("discardChanges.keepEditing"),
      destructive: true,
    });
}
