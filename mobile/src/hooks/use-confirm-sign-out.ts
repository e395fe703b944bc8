import { useTranslation } from "react-i18next";

import { useConfirm } from "./use-confirm";
import { useSyncStatus } from "./use-sync-status";

/** Returns a function that asks before signing out, and warns when something is still unsent. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const { t } = useTranslation("profile");
  const confirm = useConfirm();
  const { unsentCount, photoCount } = useSyncStatus();

  return () => {
    const cancelLabel = t("signOut.cancel");
    if (unsentCount === 0 && photoCount === 0) {
      return confirm({
        title: t("signOut.title"),
        message: t("signOut.message"),
        confirmLabel: t("signOut.action"),
        cancelLabel,
      });
    }
    return confirm({
      title:
        unsentCount > 0
          ? t("signOut.unsentTitle", { count: unsentCount })
          : t("signOut.photosTitle", { count: photoCount }),
      message: t("signOut.unsentMessage"),
      confirmLabel: t("signOut.confirmUnsent"),
      cancelLabel,
      destructive: true,
    });
  };
}
