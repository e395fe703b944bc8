import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import type { RemoteHazardFilter } from "@/lib/api/types";

import { ExportSheet } from "./ExportSheet";

interface ExportListButtonProps {
  filter: RemoteHazardFilter;
  variant?: "plain" | "outlined";
}

export function ExportListButton({ filter, variant }: ExportListButtonProps) {
  const { t } = useTranslation("exports");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        variant={variant}
        label={t("exportList")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ExportSheet
          title={t("exportList")}
          options={[
            { icon: FileSpreadsheet, request: { format: "xlsx", filter } },
            { icon: FileText, request: { format: "csv", filter } },
          ]}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
