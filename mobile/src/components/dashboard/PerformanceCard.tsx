import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Compliance, Dashboard, OpenHazardList } from "@/lib/dashboard/types";

import { DashboardCard } from "./DashboardCard";
import { FigureLink } from "./FigureLink";
import { PerformanceRow } from "./PerformanceRow";
import { useComplianceLabel } from "./use-compliance-label";
import { useRangeLabel } from "./use-range-label";

interface PerformanceCardProps {
  dashboard: Dashboard;
  openList: OpenHazardList;
}

export function PerformanceCard({ dashboard, openList }: PerformanceCardProps) {
  const { t } = useTranslation("dashboard");
  const { formatDuration, formatNumber, formatPercent } = useFormat();
  const getRangeLabel = useRangeLabel();
  const getComplianceLabel = useComplianceLabel();
  const { previous } = dashboard;
  const openClosedList = () => openList(t("performance.closures"), dashboard.closureFilter);

  function renderCompliance(
    timer: "ack" | "close",
    compliance: Compliance,
    previousPercent: number | null,
  ) {
    const label = t(`performance.${timer}OnTime`);
    const { lateCount, lateFilter } = compliance;
    return (
      <View>
        <PerformanceRow
          label={label}
          detail={getComplianceLabel(compliance)}
          value={compliance.compliancePercent}
          previousValue={previousPercent}
          formatValue={(percent) => formatPercent(percent, 1)}
          formatChange={(points) =>
            t("performance.points", { value: formatNumber(Math.round(points * 10) / 10) })
          }
          betterDirection="up"
          onPress={() => openList(label, compliance.onTimeFilter)}
        />
        {lateCount > 0 ? (
          <FigureLink
            label={t(`performance.${timer}Missed`, {
              count: lateCount,
              value: formatNumber(lateCount),
            })}
            onPress={() => openList(t(`lists.${timer}Missed`), lateFilter)}
          />
        ) : null}
      </View>
    );
  }

  return (
    <DashboardCard
      title={t("performance.title")}
      subtitle={t("performance.subtitle", { range: getRangeLabel(previous) })}
    >
      <PerformanceRow
        label={t("performance.identified")}
        value={dashboard.identifiedCount}
        previousValue={previous.identifiedCount}
        formatValue={formatNumber}
        onPress={() => openList(t("performance.identified"), dashboard.identifiedFilter)}
      />
      <Divider />
      <PerformanceRow
        label={t("performance.closures")}
        detail={t("performance.closuresDetail")}
        value={dashboard.closureCount}
        previousValue={previous.closureCount}
        formatValue={formatNumber}
        onPress={openClosedList}
      />
      <Divider />
      {renderCompliance("ack", dashboard.ackCompliance, previous.ackCompliancePercent)}
      <Divider />
      {renderCompliance("close", dashboard.slaCompliance, previous.slaCompliancePercent)}
      <Divider />
      <PerformanceRow
        label={t("performance.medianTimeToClose")}
        detail={dashboard.medianCloseMinutes === null ? t("performance.noneClosed") : undefined}
        value={dashboard.medianCloseMinutes}
        previousValue={previous.medianCloseMinutes}
        formatValue={(minutes) => formatDuration(minutes * millisecondsInMinute)}
        betterDirection="down"
        onPress={openClosedList}
      />
    </DashboardCard>
  );
}
