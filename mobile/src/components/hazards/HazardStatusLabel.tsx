import { useTranslation } from "react-i18next";

import { StatusLabel } from "@/components/ui";
import type { HazardStatus } from "@/lib/api/types";

import { STATUS_VARIANTS } from "./hazard-appearance";

export function HazardStatusLabel({ status }: { status: HazardStatus }) {
  const { t } = useTranslation("common");
  return <StatusLabel label={t(`status.${status}`)} variant={STATUS_VARIANTS[status]} />;
}
