import { useTranslation } from "react-i18next";

import { firstResponseSchema } from "@/lib/hazards/schemas";
import { LIMITS } from "@/lib/hazards/workflow";

import { NoteSheet } from "./NoteSheet";
import type { WorkflowSheetProps } from "./sheet-props";

export function FirstResponseSheet({ hazard, onClose }: WorkflowSheetProps) {
  const { t } = useTranslation("hazards");
  return (
    <NoteSheet
      hazard={hazard}
      onClose={onClose}
      title={t("commands.record_first_response")}
      subtitle={t("firstResponse.subtitle")}
      field={{
        label: t("firstResponse.note"),
        placeholder: t("firstResponse.placeholder"),
        limit: LIMITS.note,
      }}
      noteSchema={firstResponseSchema.shape.note}
      submitLabel={t("firstResponse.submit")}
      buildChange={(note) => ({ type: "record_first_response", payload: { note } })}
    />
  );
}
