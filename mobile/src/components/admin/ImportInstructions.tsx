import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyListMessage, GroupedList, ListRow } from "@/components/ui";
import { useShareTemplate } from "@/hooks/use-admin-files";
import type { ImportKind } from "@/lib/admin/types";

import { ErrorBanner } from "./ErrorBanner";

export function ImportInstructions({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation("admin");
  const template = useShareTemplate(kind);
  return (
    <>
      <EmptyListMessage
        icon={FileUp}
        title={t(`import.${kind}Title`)}
        message={t(`import.${kind}Hint`)}
      />
      <ErrorBanner error={template.error} />
      <GroupedList title={t("import.templates")} footer={t("import.limits")}>
        {(["xlsx", "csv"] as const).map((extension) => (
          <ListRow
            key={extension}
            icon={Download}
            title={t(`import.${extension}Template`)}
            disabled={template.isPending}
            onPress={() => template.mutate(extension)}
          />
        ))}
      </GroupedList>
    </>
  );
}
