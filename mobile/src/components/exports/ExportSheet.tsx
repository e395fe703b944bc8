import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { GroupedList, InlineBanner, ListRow, ModalSheet } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useShareExport } from "@/hooks/use-share-export";
import { ApiError, NetworkError } from "@/lib/api/errors";
import type { ExportRequest } from "@/lib/exports/download-export";
import { colors } from "@/theme";

interface ExportSheetProps {
  title: string;
  options: { icon: LucideIcon; request: ExportRequest }[];
  onClose: () => void;
}

export function ExportSheet({ title, options, onClose }: ExportSheetProps) {
  const { t } = useTranslation("exports");
  const getErrorMessage = useErrorMessage();
  const { mutate, error, isPending, variables } = useShareExport();

  function describeError(cause: Error): string {
    if (cause instanceof NetworkError) return t("errors.offline");
    if (cause instanceof ApiError && cause.code === "export_too_large") return t("errors.tooLarge");
    return getErrorMessage(cause);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      {error ? <InlineBanner variant="danger" message={describeError(error)} /> : null}
      <GroupedList footer={t("footer")}>
        {options.map(({ icon, request }) => {
          const isDownloading = isPending && variables.format === request.format;
          return (
            <ListRow
              key={request.format}
              icon={icon}
              title={t(`formats.${request.format}.title`)}
              subtitle={isDownloading ? t("preparing") : t(`formats.${request.format}.description`)}
              trailing={
                isDownloading ? (
                  <ActivityIndicator color={colors.primary700} aria-label={t("preparing")} />
                ) : undefined
              }
              disabled={isDownloading ? false : isPending}
              onPress={isDownloading ? undefined : () => mutate(request, { onSuccess: onClose })}
            />
          );
        })}
      </GroupedList>
    </ModalSheet>
  );
}
