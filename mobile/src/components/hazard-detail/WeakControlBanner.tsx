import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";

import { InlineBanner } from "@/components/ui";
import type { LocalHazard } from "@/lib/hazards/types";
import { getWeakControlReason } from "@/lib/resolving/controls";

export function WeakControlBanner({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  const reason = getWeakControlReason(hazard);
  if (!reason) return null;
  return (
    <InlineBanner
      variant="warning"
      icon={ShieldAlert}
      title={t("weakControls.title")}
      message={t(`weakControls.${reason}`)}
    />
  );
}
