import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { InlineBanner } from "@/components/ui";
import { queryKeys } from "@/hooks/query-keys";
import { useLocalQuery } from "@/hooks/use-local-query";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useServices } from "@/hooks/use-services";

const DISMISSAL_KEY = "cordon.push-hint-dismissed";

/** Shown until it is dismissed once. Profile keeps the way to the system's settings. */
export function PushDeniedHint() {
  const { t } = useTranslation("notifications");
  const permission = usePushPermission();
  const { keyValueStore } = useServices();
  const dismissal = useLocalQuery(queryKeys.pushHintDismissal(), () =>
    keyValueStore.getItem(DISMISSAL_KEY),
  );

  async function dismissHint(): Promise<void> {
    await keyValueStore.setItem(DISMISSAL_KEY, "true");
    await dismissal.refetch();
  }

  if (permission !== "denied" || dismissal.data !== null) return null;
  return (
    <InlineBanner
      variant="warning"
      icon={BellOff}
      title={t("hint.title")}
      message={t("hint.message")}
      action={{ label: t("hint.openSettings"), onPress: () => void Linking.openSettings() }}
      onDismiss={() => void dismissHint()}
    />
  );
}
