import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";

import { ExportSheet } from "./ExportSheet";

interface ExportRecordButtonProps {
  hazard: { id: string; refNo: string | null };
}

export function ExportRecordButton({ hazard: { id, refNo } }: ExportRecordButtonProps) {
  const { t } = useTranslation("exports");
  const [isOpen, setIsOpen] = useState(false);
  // The server renders the record, so a hazard that it has not received has none.
  if (refNo === null) return null;
  return (
    <>
      <IconButton icon={Share} label={t("shareRecord")} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ExportSheet
          title={t("shareTitle", { refNo })}
          options={[{ icon: FileText, request: { format: "pdf", hazardId: id, refNo } }]}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
