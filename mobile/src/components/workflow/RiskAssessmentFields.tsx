import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RiskPicker } from "@/components/report/RiskPicker";
import { SwitchRow } from "@/components/ui";
import type { Risk } from "@/lib/api/types";
import { isRiskLowered, LIMITS, suggestRisk } from "@/lib/hazards/workflow";
import type { ReviewValues } from "@/lib/resolving/review-form";
import { findMatrixCell, type MatrixCell } from "@/lib/resolving/risk-matrix";

import { RiskMatrix } from "./RiskMatrix";
import { TextAreaField } from "./TextAreaField";

interface RiskAssessmentFieldsProps {
  form: UseFormReturn<ReviewValues>;
  reportedRisk: Risk;
}

export function RiskAssessmentFields({ form, reportedRisk }: RiskAssessmentFieldsProps) {
  const { t } = useTranslation("hazards");
  const { control, setValue } = form;
  const [risk, likelihood, severity] = useWatch({
    control,
    name: ["risk", "likelihood", "severity"],
  });
  const [isMatrixOpen, setMatrixOpen] = useState(likelihood != null);

  function changeRisk(newRisk: Risk): void {
    setValue("risk", newRisk, { shouldDirty: true });
    // Whether the note is required depends on the risk.
    form.clearErrors("riskNote");
  }

  function changeCell(cell: MatrixCell | null): void {
    setValue("likelihood", cell?.likelihood);
    setValue("severity", cell?.severity);
    if (cell) changeRisk(suggestRisk(cell.likelihood, cell.severity));
  }

  function toggleMatrix(isOpen: boolean): void {
    setMatrixOpen(isOpen);
    changeCell(null);
  }

  return (
    <>
      <RiskPicker label={t("review.risk")} value={risk} onChange={changeRisk} />
      <SwitchRow
        icon={Grid3x3}
        title={t("matrix.title")}
        subtitle={t("matrix.hint")}
        padded={false}
        value={isMatrixOpen}
        onValueChange={toggleMatrix}
      />
      {isMatrixOpen ? (
        <RiskMatrix value={findMatrixCell(likelihood, severity)} onChange={changeCell} />
      ) : null}
      <TextAreaField
        control={control}
        name="riskNote"
        label={t(isRiskLowered(reportedRisk, risk) ? "review.riskNote" : "review.riskNoteOptional")}
        placeholder={t("review.riskNotePlaceholder")}
        limit={LIMITS.note}
        requiredMessage={t("review.riskNoteRequired")}
      />
    </>
  );
}
