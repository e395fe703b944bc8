import { useTranslation } from "react-i18next";

import { WeakControlBanner } from "@/components/hazard-detail/WeakControlBanner";
import { closeHazardSchema } from "@/lib/hazards/schemas";
import { LIMITS } from "@/lib/hazards/workflow";

import { NoteSheet } from "./NoteSheet";
import type { WorkflowSheetProps } from "./sheet-props";

export function CloseSheet({ hazard, onClose }: WorkflowSheetProps) {
  const { t } = useTranslation("hazards");
  return (
    <NoteSheet
      hazard={hazard}
      onClose={onClose}
      title={t("close.title", { refNo: hazard.refNo })}
      subtitle={t("close.subtitle")}
      field={{ label: t("close.note"), limit: LIMITS.note }}
      noteSchema={closeHazardSchema.shape.note}
      submitLabel={t("close.submit")}
      buildChange={(note) => ({ type: "close_hazard", payload: { note } })}
    >
      <WeakControlBanner hazard={hazard} />
    </NoteSheet>
  );
}
