import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineBanner } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { ApiError, NetworkError } from "@/lib/api/errors";

interface AuthErrorBannerProps {
  error: Error;
  onRetry: () => void;
  /** Replaces the general message for an error that is neither a refused account nor the network. */
  fallbackMessage?: string;
}

export function AuthErrorBanner({
  error,
  onRetry,
  fallbackMessage,
}: AuthErrorBannerProps): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const getErrorMessage = useErrorMessage();

  if (error instanceof ApiError && error.code === "not_authorized") {
    return (
      <InlineBanner variant="danger" title={getErrorMessage(error)} message={t("notAuthorized")} />
    );
  }
  if (error instanceof NetworkError) {
    return (
      <InlineBanner
        variant="warning"
        icon={WifiOff}
        message={getErrorMessage(error)}
        action={{ label: t("common:actions.retry"), onPress: () => onRetry() }}
      />
    );
  }
  return <InlineBanner variant="danger" message={fallbackMessage ?? getErrorMessage(error)} />;
}
