import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { Compliance } from "@/lib/dashboard/types";

/** Returns a formatter for the fraction behind a compliance figure, such as "6 of 9 on time". */
export function useComplianceLabel(): (compliance: Compliance) => string {
  const { t } = useTranslation("dashboard");
  const { formatNumber } = useFormat();
  return ({ onTimeCount, dueCount }) =>
    dueCount === 0
      ? t("summary.noneDue")
      : t("summary.onTime", { onTime: formatNumber(onTimeCount), due: formatNumber(dueCount) });
}
