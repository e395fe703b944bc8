import { useTranslation } from "react-i18next";

import { returnHazardSchema } from "@/lib/hazards/schemas";
import { LIMITS } from "@/lib/hazards/workflow";

import { NoteSheet } from "./NoteSheet";
import type { WorkflowSheetProps } from "./sheet-props";

export function ReturnSheet({ hazard, onClose }: WorkflowSheetProps) {
  const { t } = useTranslation("hazards");
  return (
    <NoteSheet
      hazard={hazard}
      onClose={onClose}
      title={t("return.title", { refNo: hazard.refNo })}
      subtitle={t("return.subtitle", { name: hazard.assigneeName })}
      field={{
        label: t("return.note"),
        placeholder: t("return.placeholder"),
        limit: LIMITS.returnNote,
      }}
      noteSchema={returnHazardSchema.shape.note}
      submitLabel={t("return.submit")}
      buildChange={(note) => ({ type: "return_hazard", payload: { note } })}
    />
  );
}
