import { useMutation } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { ListRow, showToast, SwitchRow } from "@/components/ui";
import { useApi } from "@/hooks/use-api";
import { useAuth } from "@/hooks/use-auth";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePushPermission } from "@/hooks/use-push-permission";
import { unwrapResponse } from "@/lib/api/client";

export function PushSettingRow() {
  const { t } = useTranslation("notifications");
  const api = useApi();
  const user = useCurrentUser();
  const { updateUser } = useAuth();
  const getErrorMessage = useErrorMessage();
  const permission = usePushPermission();

  const setting = useMutation({
    mutationFn: (pushEnabled: boolean) =>
      unwrapResponse(api.PATCH("/me", { body: { pushEnabled } })),
    onSuccess: (savedUser) => updateUser(savedUser),
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });

  if (permission === "denied" && user.pushEnabled) {
    return (
      <ListRow
        icon={BellOff}
        iconVariant="warning"
        title={t("push.title")}
        subtitle={t("push.blocked")}
        onPress={() => void Linking.openSettings()}
      />
    );
  }
  const isEnabled = setting.isPending ? setting.variables : user.pushEnabled;
  return (
    <SwitchRow
      icon={Bell}
      title={t("push.title")}
      subtitle={isEnabled ? t("push.enabled") : t("push.disabled")}
      value={isEnabled}
      onValueChange={(pushEnabled) => setting.mutate(pushEnabled)}
      disabled={setting.isPending}
    />
  );
}
