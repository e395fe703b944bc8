import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { ApiError, NetworkError } from "@/lib/api/errors";

export function HazardUnavailable({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation("hazards");
  const getErrorMessage = useErrorMessage();

  if (error instanceof NetworkError) {
    return (
      <ErrorState
        icon={WifiOff}
        title={t("detail.offlineTitle")}
        message={t("detail.offline")}
        onRetry={onRetry}
      />
    );
  }
  if (error instanceof ApiError && error.status === 404) {
    return (
      <ErrorState icon={Lock} title={t("detail.notFoundTitle")} message={t("detail.notFound")} />
    );
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
