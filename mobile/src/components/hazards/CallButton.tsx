import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { IconButton, showToast } from "@/components/ui";

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation("sync");

  function startCall(): void {
    // Rejects on a device with no dialler, such as a tablet.
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
      showToast(t("unalerted.callFailed", { phone }), "error"),
    );
  }

  return (
    <IconButton
      variant="success"
      icon={Phone}
      label={t("unalerted.call", { name })}
      onPress={startCall}
    />
  );
}
