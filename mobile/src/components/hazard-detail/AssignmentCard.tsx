import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider, LabeledButton, SurfaceCard, ThemedText } from "@/components/ui";
import type { LocalHazard } from "@/lib/hazards/types";
import { findMatrixCell } from "@/lib/resolving/risk-matrix";

import { DetailSection } from "./DetailSection";
import { PersonHeader } from "./PersonHeader";

interface AssignmentCardProps {
  hazard: LocalHazard;
  /** Omitted when the user may not reassign. */
  onReassign?: () => void;
}

/** The outcome of the review: who holds the hazard, and how its risk was assessed. */
export function AssignmentCard({ hazard, onReassign }: AssignmentCardProps) {
  const { t } = useTranslation("hazards");
  if (!hazard.assigneeName) return null;

  const cell = findMatrixCell(hazard.likelihood, hazard.severity);
  return (
    <DetailSection title={t("detail.assignment")}>
      <SurfaceCard>
        <PersonHeader
          name={hazard.assigneeName}
          subtitle={t("detail.assignee")}
          trailing={
            onReassign ? (
              <LabeledButton
                label={t("commands.assign_hazard")}
                variant="tinted"
                size="medium"
                onPress={onReassign}
              />
            ) : null
          }
        />
        {hazard.riskNote || cell ? (
          <>
            <Divider />
            <View>
              <ThemedText variant="metadata" color="textMuted">
                {t("detail.riskAssessment")}
              </ThemedText>
              {cell ? (
                <ThemedText variant="rowTitle" tabular>
                  {t("detail.matrixResult", {
                    severity: t(`matrix.severity.${cell.severity}`),
                    likelihood: t(`matrix.likelihood.${cell.likelihood}`),
                    score: cell.severity * cell.likelihood,
                  })}
                </ThemedText>
              ) : null}
              {hazard.riskNote ? <ThemedText selectable>{hazard.riskNote}</ThemedText> : null}
            </View>
          </>
        ) : null}
      </SurfaceCard>
    </DetailSection>
  );
}
