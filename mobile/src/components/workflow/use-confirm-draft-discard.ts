import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/ui";

/** The function resolves to whether the user agrees to delete their Action Form draft. */
export function useConfirmDraftDiscard(): () => Promise<boolean> {
  const { t } = useTranslation(["hazards", "common"]);
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("actionForm.startOverTitle"),
      message: t("actionForm.startOverMessage"),
      confirmLabel: t("common:actions.discard"),
      destructive: true,
    });
}
