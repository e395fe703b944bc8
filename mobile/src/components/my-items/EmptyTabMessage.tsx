import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { HazardListSkeleton } from "@/components/hazards/HazardListSkeleton";
import { EmptyListMessage, ErrorState } from "@/components/ui";
import { useSyncNow } from "@/hooks/use-sync-now";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { hasServerHistory, type ListTab } from "@/lib/resolving/list-tabs";

export function EmptyTabMessage({ tab }: { tab: ListTab }) {
  const { t } = useTranslation("hazards");
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { lastSyncedAt, isSyncing, isOnline, lastError } = useSyncStatus();

  // Before the first sync an empty list is unknown, and "nothing is assigned" could be false.
  if (lastSyncedAt === null) {
    const hasFailed = !isSyncing && (!isOnline || lastError !== null);
    return hasFailed ? (
      <ErrorState
        icon={WifiOff}
        title={t("myItems.neverSyncedTitle")}
        message={t("myItems.neverSynced")}
        onRetry={() => void syncNow()}
      />
    ) : (
      <HazardListSkeleton />
    );
  }
  if (!hasServerHistory(tab)) {
    return <EmptyListMessage icon={CircleCheck} message={t(`myItems.empty.${tab}`)} />;
  }
  return (
    <EmptyListMessage
      icon={ClipboardList}
      message={t(`myItems.empty.${tab}`)}
      action={{
        label: t("myItems.reportAction"),
        onPress: () => navigation.navigate("Tabs", { screen: "Report" }),
      }}
    />
  );
}
