import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CallButton } from "@/components/hazards/CallButton";
import { ExpandableText } from "@/components/hazards/ExpandableText";
import { Divider, LabeledButton, SurfaceCard, ThemedText } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useReference } from "@/hooks/use-reference";
import type { LocalHazard } from "@/lib/hazards/types";
import { isOpenStatus } from "@/lib/hazards/workflow";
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
  const user = useCurrentUser();
  const { data: reference } = useReference();
  if (!hazard.assigneeName) return null;

  // An HOD or a manager has no command on a hazard, so their next step is to call its assignee.
  const mayCall =
    isOpenStatus(hazard.status) &&
    hazard.assigneeId !== user.id &&
    user.roles.some((role) => role === "hod" || role === "management");
  const phone = reference?.users.find(({ id }) => id === hazard.assigneeId)?.phone;
  const cell = findMatrixCell(hazard.likelihood, hazard.severity);
  return (
    <DetailSection title={t("detail.assignment")}>
      <SurfaceCard>
        <PersonHeader
          name={hazard.assigneeName}
          subtitle={t("detail.assignee")}
          trailing={
            <>
              {mayCall && phone ? <CallButton name={hazard.assigneeName} phone={phone} /> : null}
              {onReassign ? (
                <LabeledButton
                  label={t("commands.assign_hazard")}
                  variant="tinted"
                  size="medium"
                  onPress={onReassign}
                />
              ) : null}
            </>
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
              {hazard.riskNote ? <ExpandableText text={hazard.riskNote} /> : null}
            </View>
          </>
        ) : null}
      </SurfaceCard>
    </DetailSection>
  );
}
