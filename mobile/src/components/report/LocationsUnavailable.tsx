import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { InlineBanner, showToast } from "@/components/ui";
import { useRefreshReference } from "@/hooks/use-reference";

export function LocationsUnavailable() {
  const { t } = useTranslation("report");
  const refreshReference = useRefreshReference();

  async function loadLocations() {
    if (!(await refreshReference())) showToast(t("location.stillOffline"), "error");
  }

  return (
    <InlineBanner
      variant="warning"
      icon={WifiOff}
      title={t("location.unavailableTitle")}
      message={t("location.unavailableMessage")}
      action={{ label: t("location.retry"), onPress: () => void loadLocations() }}
    />
  );
}
