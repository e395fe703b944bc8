/** The steps of both axes of the risk matrix. */
export const RISK_SCALE = [1, 2, 3, 4, 5] as const;

export type RiskScaleValue = (typeof RISK_SCALE)[number];

export interface MatrixCell {
  likelihood: RiskScaleValue;
  severity: RiskScaleValue;
}

export function findMatrixCell(
  likelihoodValue?: number | null,
  severityValue?: number | null,
): MatrixCell | null {
  const likelihood = RISK_SCALE.find((value) => value === likelihoodValue);
  const severity = RISK_SCALE.find((value) => value === severityValue);
  return likelihood && severity ? { likelihood, severity } : null;
}
