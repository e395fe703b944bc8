import ChartColumn from "lucide-react-native/icons/chart-column";
import { useTranslation } from "react-i18next";

import { EmptyListMessage } from "@/components/ui";
import type { Dashboard, OpenHazardList } from "@/lib/dashboard/types";

import { OpenByRiskCard } from "./OpenByRiskCard";
import { PeriodCards } from "./PeriodCards";
import { SummaryCards } from "./SummaryCards";

interface DashboardFiguresProps {
  dashboard: Dashboard;
  openList: OpenHazardList;
}

export function DashboardFigures({ dashboard, openList }: DashboardFiguresProps) {
  const { t } = useTranslation("dashboard");
  const { identifiedCount, closureCount, ackCompliance, slaCompliance } = dashboard;
  const isPeriodEmpty =
    identifiedCount + closureCount + ackCompliance.dueCount + slaCompliance.dueCount === 0;

  return (
    <>
      <SummaryCards dashboard={dashboard} openList={openList} />
      <OpenByRiskCard figures={dashboard.openByRisk} openList={openList} />
      {isPeriodEmpty ? (
        <EmptyListMessage icon={ChartColumn} message={t("noHazards")} />
      ) : (
        <PeriodCards dashboard={dashboard} openList={openList} />
      )}
    </>
  );
}
