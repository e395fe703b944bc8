import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RISK_VARIANTS, SELECTED_RISK_COLORS } from "@/components/hazards/hazard-appearance";
import { ThemedText, Touchable } from "@/components/ui";
import { suggestRisk } from "@/lib/hazards/workflow";
import { RISK_SCALE, type MatrixCell } from "@/lib/resolving/risk-matrix";
import { colors, radii, sizes, spacing, variantColors } from "@/theme";

const SEVERITIES_FROM_WORST = [...RISK_SCALE].reverse();
const AXIS_ALIGNMENTS = ["left", "center", "right"] as const;

interface RiskMatrixProps {
  value: MatrixCell | null;
  onChange: (cell: MatrixCell) => void;
}

export function RiskMatrix({ value, onChange }: RiskMatrixProps) {
  const { t } = useTranslation(["hazards", "common"]);

  function describeCell({ likelihood, severity }: MatrixCell): string {
    return t("matrix.suggestion", {
      severity: t(`matrix.severity.${severity}`),
      likelihood: t(`matrix.likelihood.${likelihood}`),
      score: likelihood * severity,
      risk: t(`common:risk.${suggestRisk(likelihood, severity)}`),
    });
  }

  function renderCell(cell: MatrixCell) {
    const isSelected = value?.likelihood === cell.likelihood && value.severity === cell.severity;
    const risk = suggestRisk(cell.likelihood, cell.severity);
    const variant = RISK_VARIANTS[risk];
    const selectedColors = SELECTED_RISK_COLORS[risk];
    return (
      <Touchable
        key={cell.likelihood}
        role="radio"
        aria-checked={isSelected}
        aria-label={describeCell(cell)}
        onPress={() => onChange(cell)}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            {
              backgroundColor: isSelected
                ? colors[selectedColors.fill]
                : variantColors[variant].fill,
            },
            isSelected && styles.selectedCell,
          ]}
        >
          <ThemedText
            variant="rowTitle"
            color={isSelected ? selectedColors.text : variant}
            tabular
            maxFontSizeMultiplier={1.5}
          >
            {cell.likelihood * cell.severity}
          </ThemedText>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View role="radiogroup" aria-label={t("matrix.hint")}>
        {SEVERITIES_FROM_WORST.map((severity) => (
          <View key={severity} style={styles.row}>
            <ThemedText
              variant="metadata"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
              style={styles.rowLabel}
            >
              {t(`matrix.severity.${severity}`)}
            </ThemedText>
            <View style={styles.cells}>
              {RISK_SCALE.map((likelihood) => renderCell({ likelihood, severity }))}
            </View>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.rowLabel} />
        <View style={[styles.cells, styles.axis]}>
          {[t("matrix.likelihood.1"), t("matrix.likelihood.3"), t("matrix.likelihood.5")].map(
            (label, index) => (
              <ThemedText
                key={label}
                variant="metadata"
                color="textSecondary"
                align={AXIS_ALIGNMENTS[index]}
                style={styles.axisLabel}
              >
                {label}
              </ThemedText>
            ),
          )}
        </View>
      </View>
      {value ? (
        <ThemedText variant="label" align="center" aria-live="polite" style={styles.result}>
          {describeCell(value)}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  rowLabel: { flex: 1, minWidth: 0 },
  cells: { flex: 4, flexDirection: "row", minWidth: RISK_SCALE.length * sizes.touchTarget },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input - 2,
  },
  selectedCell: { borderWidth: 2, borderColor: colors.textPrimary },
  axis: { paddingTop: 2 },
  axisLabel: { flex: 1, paddingHorizontal: 2 },
  result: { marginTop: spacing.sm },
});
