import { useTranslation } from "react-i18next";

import { StatusLabel } from "@/components/ui";
import type { ControlType } from "@/lib/api/types";
import { isWeakControl } from "@/lib/resolving/controls";

export function ControlTypeLabel({ controlType }: { controlType: ControlType }) {
  const { t } = useTranslation("common");
  return (
    <StatusLabel
      label={t(`controlType.${controlType}`)}
      variant={isWeakControl(controlType) ? "warning" : "success"}
    />
  );
}
