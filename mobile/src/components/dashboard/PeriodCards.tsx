import { useTranslation } from "react-i18next";

import type { Dashboard, OpenHazardList } from "@/lib/dashboard/types";
import { isWeakControl } from "@/lib/resolving/controls";
import { colors } from "@/theme";

import { BarListCard } from "./BarListCard";
import { PerformanceCard } from "./PerformanceCard";
import { WeeklyChartCard } from "./WeeklyChartCard";

interface PeriodCardsProps {
  dashboard: Dashboard;
  openList: OpenHazardList;
}

/** The charts and breakdowns of the selected date range. */
export function PeriodCards({ dashboard, openList }: PeriodCardsProps) {
  const { t } = useTranslation(["dashboard", "common"]);
  const hasSeveralPlants = dashboard.byPlant.length > 1;

  return (
    <>
      <WeeklyChartCard
        testID="identified-vs-closed"
        title={t("weekly.identifiedVsClosed")}
        weeks={dashboard.weeks}
        seriesNames={["identified", "closed"]}
        openList={openList}
      />
      <BarListCard
        testID="recurring-zones"
        title={t("bars.recurringZones")}
        emptyMessage={t("bars.noRecurringZones")}
        bars={dashboard.recurringZones.map(
          ({ zoneId, name, plantName, category, count, filter }) => ({
            key: `${zoneId}-${category}`,
            label: name,
            detail: [
              t(`common:category.${category}`),
              ...(hasSeveralPlants ? [plantName] : []),
            ].join(" · "),
            count,
            filter,
          }),
        )}
        openList={openList}
      />
      <PerformanceCard dashboard={dashboard} openList={openList} />
      <WeeklyChartCard
        testID="weekly-trend"
        title={t("weekly.trend")}
        weeks={dashboard.weeks}
        seriesNames={["identified", "highRisk"]}
        openList={openList}
      />
      <BarListCard
        testID="by-category"
        title={t("bars.byCategory")}
        emptyMessage={t("noHazards")}
        bars={dashboard.byCategory.map(({ category, count, filter }) => ({
          key: category,
          label: t(`common:category.${category}`),
          count,
          filter,
        }))}
        openList={openList}
      />
      <BarListCard
        testID="by-zone"
        title={t("bars.byZone")}
        emptyMessage={t("noHazards")}
        bars={dashboard.byZone.map(({ zoneId, name, areaName, plantName, count, filter }) => ({
          key: zoneId,
          label: name,
          detail: hasSeveralPlants ? plantName : areaName,
          count,
          filter,
        }))}
        openList={openList}
      />
      <BarListCard
        testID="by-plant"
        title={t("bars.byPlant")}
        emptyMessage={t("noHazards")}
        bars={dashboard.byPlant.map(({ plantId, name, count, filter }) => ({
          key: plantId,
          label: name,
          count,
          filter,
        }))}
        openList={openList}
      />
      <BarListCard
        testID="by-control-type"
        title={t("bars.byControlType")}
        subtitle={t("bars.controlTypeOrder")}
        emptyMessage={t("bars.noControlTypes")}
        bars={dashboard.byControlType.map(({ controlType, count, filter }) => ({
          key: controlType,
          label: t(`common:controlType.${controlType}`),
          color: isWeakControl(controlType) ? colors.warningSolid : colors.successSolid,
          count,
          filter,
        }))}
        openList={openList}
      />
    </>
  );
}
