import { useTranslation } from "react-i18next";

import { StatusLabel } from "@/components/ui";
import type { Risk } from "@/lib/api/types";

import { RISK_ICONS, RISK_VARIANTS } from "./hazard-appearance";

export function RiskLabel({ risk }: { risk: Risk }) {
  const { t } = useTranslation("common");
  return (
    <StatusLabel label={t(`risk.${risk}`)} variant={RISK_VARIANTS[risk]} icon={RISK_ICONS[risk]} />
  );
}
