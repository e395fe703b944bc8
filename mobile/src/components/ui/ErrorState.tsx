import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyListMessage } from "./EmptyListMessage";

interface ErrorStateProps {
  message: string;
  title?: string;
  icon?: LucideIcon;
  onRetry?: () => void;
}

export function ErrorState({
  message,
  title,
  icon = CircleAlert,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyListMessage
      icon={icon}
      variant="warning"
      title={title ?? t("errors.title")}
      message={message}
      action={onRetry ? { label: t("actions.retry"), onPress: () => onRetry() } : undefined}
    />
  );
}
