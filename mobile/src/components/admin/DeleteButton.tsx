import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LabeledButton, showToast } from "@/components/ui";
import { useDeleteRecord } from "@/hooks/use-admin-mutations";
import { useConfirm } from "@/hooks/use-confirm";

import { ErrorBanner } from "./ErrorBanner";

interface DeleteButtonProps {
  kind: "plant" | "area" | "zone" | "user";
  record: { id: string; name: string };
  onDeleted: () => void;
}

export function DeleteButton({ kind, record, onDeleted }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation(["admin", "common"]);
  const confirm = useConfirm();
  const deletion = useDeleteRecord(kind, record.id);

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("delete.title", { name: record.name }),
      message: t("delete.message"),
      confirmLabel: t("common:actions.delete"),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {
        onSuccess: () => {
          showToast(t("delete.done"));
          onDeleted();
        },
      });
    }
  }

  return (
    <>
      <ErrorBanner error={deletion.error} />
      <LabeledButton
        variant="dangerText"
        size="medium"
        label={t(`delete.${kind}`)}
        loading={deletion.isPending}
        onPress={deleteRecord}
      />
    </>
  );
}
