import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { HazardRow } from "@/components/hazards/HazardRow";
import { HazardRowSkeleton } from "@/components/hazards/HazardRowSkeleton";
import { EmptyListMessage, ErrorState, LabeledButton, SectionLabel } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useHazardList } from "@/hooks/use-hazard-list";
import { useSyncStatus } from "@/hooks/use-sync-status";

const ROW_COUNT = 5;

export function RecentReports() {
  const { t } = useTranslation("report");
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { isOnline, lastError, lastSyncedAt } = useSyncStatus();
  // The extra row tells whether there are more.
  const { data: hazards, error, refetch } = useHazardList({ list: "mine", limit: ROW_COUNT + 1 });
  const openHazard = useCallback(
    (hazardId: string) => navigation.navigate("HazardDetail", { hazardId }),
    [navigation],
  );

  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  if (!hazards) return <HazardRowSkeleton />;
  // Before the first sync an empty list is unknown, and "No hazards yet" could be false.
  if (hazards.length === 0 && lastSyncedAt === null)
    return isOnline && lastError === null ? <HazardRowSkeleton /> : null;
  if (hazards.length === 0)
    return <EmptyListMessage icon={ClipboardList} message={t("home.empty")} />;

  return (
    <>
      <SectionLabel label={t("home.recentReports")} />
      {hazards.slice(0, ROW_COUNT).map((hazard) => (
        <HazardRow key={hazard.id} hazard={hazard} onPress={openHazard} />
      ))}
      {hazards.length > ROW_COUNT ? (
        <LabeledButton
          variant="text"
          size="medium"
          label={t("home.seeAll")}
          onPress={() => navigation.navigate("Tabs", { screen: "MyItems" })}
        />
      ) : null}
    </>
  );
}
