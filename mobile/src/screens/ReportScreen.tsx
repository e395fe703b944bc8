import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";

import { SetupPrompt } from "@/components/admin/SetupPrompt";
import { DraftList } from "@/components/report/DraftList";
import { GreetingHeader } from "@/components/report/GreetingHeader";
import { LocationsUnavailable } from "@/components/report/LocationsUnavailable";
import { RecentReports } from "@/components/report/RecentReports";
import { RecentZones } from "@/components/report/RecentZones";
import { ScanCard } from "@/components/report/ScanCard";
import { AttentionBanner } from "@/components/sync/AttentionBanner";
import { PullProgress } from "@/components/sync/PullProgress";
import { LabeledButton, ScreenLayout } from "@/components/ui";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useReference } from "@/hooks/use-reference";
import { useReopenInterruptedForm } from "@/hooks/use-reopen-interrupted-form";
import { useSyncNow } from "@/hooks/use-sync-now";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { TabScreenProps } from "@/navigation/types";

export function ReportScreen({ navigation }: TabScreenProps<"Report">) {
  const { t } = useTranslation("report");
  const { data: reference } = useReference();
  const { isOnline, lastError } = useSyncStatus();
  const pullToRefresh = usePullToRefresh(useSyncNow());
  useReopenInterruptedForm();
  const areLocationsUnavailable = reference === null && (!isOnline || lastError !== null);

  return (
    <ScreenLayout header={<GreetingHeader />} {...pullToRefresh}>
      {areLocationsUnavailable ? <LocationsUnavailable /> : null}
      <SetupPrompt />
      <ScanCard onPress={() => navigation.navigate("Scan")} />
      <LabeledButton
        variant="secondary"
        icon={MapPin}
        label={t("home.withoutCode")}
        onPress={() => navigation.navigate("NewReport", {})}
      />
      <RecentZones onSelect={(zoneId) => navigation.navigate("NewReport", { zoneId })} />
      <AttentionBanner />
      <DraftList onResume={(hazardId) => navigation.navigate("NewReport", { hazardId })} />
      <PullProgress />
      <RecentReports />
    </ScreenLayout>
  );
}
