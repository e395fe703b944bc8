import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { RiskLabel } from "@/components/hazards/RiskLabel";
import { HazardStatusLabel } from "@/components/hazards/HazardStatusLabel";
import { ChipRow, InlineBanner, LabeledButton, ModalSheet, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { NotificationItem } from "@/lib/notifications/types";

interface NotificationSummarySheetProps {
  notification: NotificationItem;
  onClose: () => void;
}

/** Stands where Hazard Detail would open, for the closure of someone else's report. */
export function NotificationSummarySheet({ notification, onClose }: NotificationSummarySheetProps) {
  const { t } = useTranslation("notifications");
  const format = useFormat();
  return (
    <ModalSheet
      title={notification.title}
      subtitle={format.formatDateTime(notification.at)}
      onClose={onClose}
      footer={<LabeledButton label={t("summary.done")} onPress={onClose} />}
    >
      <ChipRow>
        <RiskLabel risk={notification.risk} />
        <HazardStatusLabel status="Closed" />
      </ChipRow>
      <ThemedText>{notification.text}</ThemedText>
      <InlineBanner variant="neutral" icon={Lock} message={t("summary.privacy")} />
    </ModalSheet>
  );
}
