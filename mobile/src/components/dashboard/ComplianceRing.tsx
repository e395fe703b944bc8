import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ThemedText, Touchable } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Compliance, OpenHazardList } from "@/lib/dashboard/types";
import { colors, spacing } from "@/theme";

import { ProgressRing } from "./ProgressRing";
import { useComplianceLabel } from "./use-compliance-label";

function getComplianceColor(percent: number): string {
  if (percent >= 80) return colors.successSolid;
  return percent >= 60 ? colors.warningSolid : colors.dangerSolid;
}

export function ComplianceRing({
  compliance,
  openList,
}: {
  compliance: Compliance;
  openList: OpenHazardList;
}) {
  const { t } = useTranslation("dashboard");
  const { formatPercent } = useFormat();
  const getComplianceLabel = useComplianceLabel();
  const percent = compliance.compliancePercent;
  const value = percent === null ? "–" : formatPercent(percent, 1);
  const fraction = getComplianceLabel(compliance);

  return (
    <Touchable
      aria-label={`${t("summary.slaCompliance")}: ${percent === null ? "" : `${value}, `}${fraction}`}
      onPress={() => openList(t("lists.due"), compliance.dueFilter)}
      style={styles.compliance}
    >
      <ProgressRing fraction={(percent ?? 0) / 100} color={getComplianceColor(percent ?? 0)}>
        <ThemedText variant="sectionTitle" maxFontSizeMultiplier={1.3}>
          {value}
        </ThemedText>
      </ProgressRing>
      <ThemedText variant="label" align="center" style={styles.complianceTitle}>
        {t("summary.slaCompliance")}
      </ThemedText>
      <ThemedText variant="metadata" color="textMuted" align="center">
        {fraction}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compliance: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.md,
  },
  complianceTitle: { marginTop: spacing.xs },
});
