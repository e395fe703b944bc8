import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Factory from "lucide-react-native/icons/factory";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SetupPrompt } from "@/components/admin/SetupPrompt";
import { DashboardFigures } from "@/components/dashboard/DashboardFigures";
import { DashboardFilters } from "@/components/dashboard/DashboardFilters";
import { DashboardSkeleton } from "@/components/dashboard/DashboardSkeleton";
import { SyncBadge } from "@/components/sync/SyncBadge";
import {
  EmptyListMessage,
  ErrorState,
  InlineBanner,
  ScreenLayout,
  TabHeader,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDashboard } from "@/hooks/use-dashboard";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { NetworkError } from "@/lib/api/errors";
import { DEFAULT_RANGE } from "@/lib/dashboard/date-range";
import type { DashboardFilter } from "@/lib/dashboard/types";

export function DashboardScreen() {
  const { t } = useTranslation(["dashboard", "common"]);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { formatDateTime, formatTimestamp } = useFormat();
  const isOnline = useIsOnline();
  const isAdmin = useCurrentUser().roles.includes("admin");
  const [filter, setFilter] = useState<DashboardFilter>({ range: DEFAULT_RANGE });
  const { data: dashboard, asOf, error, isOffline, refetch } = useDashboard(filter);
  const { refreshing, onRefresh } = usePullToRefresh(refetch);

  function renderStaleBanner() {
    if (asOf === null || (isOnline && !isOffline)) return null;
    const time = formatDateTime(asOf);
    return isOnline ? (
      <InlineBanner
        variant="warning"
        message={t("refreshFailed", { time })}
        action={{ label: t("common:actions.retry"), onPress: onRefresh }}
      />
    ) : (
      <InlineBanner variant="neutral" icon={CloudOff} message={t("offline", { time })} />
    );
  }

  function renderContent() {
    if (!dashboard) {
      if (!error) return <DashboardSkeleton />;
      return error instanceof NetworkError ? (
        <ErrorState icon={CloudOff} message={t("notSaved")} onRetry={onRefresh} />
      ) : (
        <ErrorState message={getErrorMessage(error)} onRetry={onRefresh} />
      );
    }
    if (dashboard.byPlant.length === 0) {
      return isAdmin ? (
        <SetupPrompt />
      ) : (
        <EmptyListMessage icon={Factory} message={t("noPlants")} />
      );
    }
    return (
      <DashboardFigures
        dashboard={dashboard}
        openList={(title, listFilter) =>
          navigation.navigate("HazardList", { title, filter: listFilter })
        }
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <TabHeader
          title={t("title")}
          eyebrow={asOf ? t("common:time.asOf", { time: formatTimestamp(asOf) }) : t("notLoaded")}
          trailing={<SyncBadge />}
        >
          <DashboardFilters filter={filter} onChange={setFilter} />
        </TabHeader>
      }
      refreshing={refreshing}
      onRefresh={onRefresh}
    >
      {renderStaleBanner()}
      {renderContent()}
    </ScreenLayout>
  );
}
