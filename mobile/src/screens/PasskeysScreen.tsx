import Constants from "expo-constants";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PasskeyList } from "@/components/profile/PasskeyList";
import {
  InlineBanner,
  LabeledButton,
  ScreenHeader,
  ScreenLayout,
  showToast,
} from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useAddPasskey } from "@/hooks/use-passkeys";
import { useServices } from "@/hooks/use-services";
import { ApiError, NetworkError } from "@/lib/api/errors";

const MAX_NAME_LENGTH = 80;

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation("profile");
  const getErrorMessage = useErrorMessage();
  const isSupported = useServices().passkeys.isSupported();
  const { mutate: addPasskey, isPending, error } = useAddPasskey();
  const isRequestError = error instanceof NetworkError || error instanceof ApiError;

  function handleAdd(): void {
    const deviceName = Array.from(Constants.deviceName ?? "")
      .slice(0, MAX_NAME_LENGTH)
      .join("");
    addPasskey(deviceName || t("passkeys.defaultName"), {
      onSuccess(passkey) {
        if (passkey) {
          showToast(t("passkeys.added"));
        }
      },
    });
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t("passkeys.title")} />}
      footer={
        isSupported ? (
          <LabeledButton
            label={t("passkeys.add")}
            icon={Plus}
            loading={isPending}
            onPress={handleAdd}
          />
        ) : null
      }
    >
      {isSupported ? null : <InlineBanner variant="info" message={t("passkeys.unsupported")} />}
      {error ? (
        <InlineBanner
          variant="danger"
          message={isRequestError ? getErrorMessage(error) : t("passkeys.addFailed")}
        />
      ) : null}
      <PasskeyList />
    </ScreenLayout>
  );
}
