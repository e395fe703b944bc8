import { useNavigation } from "@react-navigation/native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useTranslation } from "react-i18next";

import { InlineBanner } from "@/components/ui";
import { useSyncStatus } from "@/hooks/use-sync-status";

/** Points to the Sync screen while something will stay unsent until the user acts. */
export function AttentionBanner() {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const { attentionCount, failedPhotoCount } = useSyncStatus();
  const count = attentionCount + failedPhotoCount;
  if (count === 0) return null;

  return (
    <InlineBanner
      variant="danger"
      icon={CloudAlert}
      title={t("attentionBanner.title", { count })}
      action={{ label: t("attentionBanner.action"), onPress: () => navigation.navigate("Sync") }}
    />
  );
}
