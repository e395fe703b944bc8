import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, ListRow, showToast, useConfirm } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import { useRemovePasskey, type Passkey } from "@/hooks/use-passkeys";

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const { formatDate } = useFormat();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const removal = useRemovePasskey();

  async function removePasskey(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("passkeys.removeTitle"),
      message: t("passkeys.removeMessage"),
      confirmLabel: t("common:actions.remove"),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await removal.mutateAsync(passkey.id);
      showToast(t("passkeys.removed"));
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  const created = t("passkeys.createdOn", { date: formatDate(passkey.createdAt) });
  const lastUsed = passkey.lastUsedAt
    ? t("passkeys.lastUsedOn", { date: formatDate(passkey.lastUsedAt) })
    : t("passkeys.neverUsed");

  return (
    <ListRow
      icon={KeyRound}
      title={passkey.name}
      subtitle={`${created} · ${lastUsed}`}
      trailing={
        <IconButton
          icon={Trash}
          label={t("passkeys.remove", { name: passkey.name })}
          disabled={removal.isPending}
          onPress={removePasskey}
        />
      }
    />
  );
}
