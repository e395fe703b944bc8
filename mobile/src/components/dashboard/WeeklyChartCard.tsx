import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, ThemedText, Touchable } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { DashboardWeek, OpenHazardList } from "@/lib/dashboard/types";
import { colors, radii, sizes, spacing } from "@/theme";

import { BarListCard } from "./BarListCard";
import { DashboardCard } from "./DashboardCard";
import { useRangeLabel } from "./use-range-label";
import { WeeklyLineChart } from "./WeeklyLineChart";

const MIN_LINE_WEEK_COUNT = 3;

type SeriesName = "identified" | "closed" | "highRisk";

const SERIES_COLORS: Record<SeriesName, string> = {
  identified: colors.primary700,
  closed: colors.successSolid,
  highRisk: colors.dangerSolid,
};

interface WeeklyChartCardProps {
  title: string;
  weeks: DashboardWeek[];
  seriesNames: SeriesName[];
  openList: OpenHazardList;
  testID: string;
}

/** One or two weeks are drawn as bars, because so few points make no trend. */
export function WeeklyChartCard(props: WeeklyChartCardProps) {
  return props.weeks.length < MIN_LINE_WEEK_COUNT ? (
    <WeeklyBarsCard {...props} />
  ) : (
    <WeeklyLinesCard {...props} />
  );
}

function WeeklyBarsCard({ weeks, seriesNames, ...card }: WeeklyChartCardProps) {
  const { t } = useTranslation("dashboard");
  const getRangeLabel = useRangeLabel();
  const bars = weeks.flatMap((week) =>
    seriesNames.map((name) => ({
      key: `${week.from}-${name}`,
      label: t(`weekly.${name}`),
      detail: getRangeLabel(week),
      color: SERIES_COLORS[name],
      count: week[`${name}Count`],
      filter: week[`${name}Filter`],
    })),
  );
  return <BarListCard {...card} bars={bars} emptyMessage={t("noHazards")} />;
}

/** The legend shows the selected week's counts and opens their lists. */
function WeeklyLinesCard({ title, weeks, seriesNames, openList, testID }: WeeklyChartCardProps) {
  const { t } = useTranslation("dashboard");
  const { formatNumber } = useFormat();
  const getRangeLabel = useRangeLabel();
  const [selectedDate, setSelectedDate] = useState<string>();

  // A week that has only just begun is usually empty, so the latest one with a count is preferred.
  const selectedWeek =
    weeks.find((week) => week.from === selectedDate) ??
    weeks.findLast((week) => seriesNames.some((name) => week[`${name}Count`] > 0)) ??
    weeks.at(-1);
  if (!selectedWeek) return null;
  const selectedIndex = weeks.indexOf(selectedWeek);
  const selectWeek = (index: number) => setSelectedDate(weeks[index]?.from);
  const rangeLabel = getRangeLabel(selectedWeek);
  const weekLabel =
    selectedWeek.from === selectedWeek.to ? t("weekly.weekOf", { date: rangeLabel }) : rangeLabel;

  const lines = seriesNames.map((name) => ({
    name,
    label: t(`weekly.${name}`),
    color: SERIES_COLORS[name],
    values: weeks.map((week) => week[`${name}Count`]),
  }));
  const isEmpty = lines.every((line) => line.values.every((value) => value === 0));
  const lineDescriptions = lines.map(({ label, values }) =>
    t("weekly.lineDescription", {
      label,
      total: formatNumber(values.reduce((sum, value) => sum + value, 0)),
      highest: formatNumber(Math.max(...values)),
    }),
  );

  return (
    <DashboardCard
      title={title}
      emptyMessage={isEmpty ? t("noHazards") : undefined}
      testID={testID}
    >
      <WeeklyLineChart
        dates={weeks.map((week) => week.from)}
        lines={lines}
        selectedIndex={selectedIndex}
        onSelect={selectWeek}
        description={[
          t("weekly.chartDescription", { count: weeks.length }),
          ...lineDescriptions,
        ].join(" ")}
      />
      <View>
        <View style={styles.stepper}>
          <IconButton
            icon={ChevronLeft}
            label={t("weekly.previousWeek")}
            disabled={selectedIndex === 0}
            onPress={() => selectWeek(selectedIndex - 1)}
          />
          <ThemedText variant="label" align="center" aria-live="polite" style={styles.weekLabel}>
            {weekLabel}
          </ThemedText>
          <IconButton
            icon={ChevronRight}
            label={t("weekly.nextWeek")}
            disabled={selectedIndex === weeks.length - 1}
            onPress={() => selectWeek(selectedIndex + 1)}
          />
        </View>
        <View style={styles.legend}>
          {lines.map(({ name, label, color }) => {
            const count = formatNumber(selectedWeek[`${name}Count`]);
            return (
              <Touchable
                key={name}
                aria-label={`${label}, ${weekLabel}: ${count}`}
                onPress={() => openList(`${label} · ${weekLabel}`, selectedWeek[`${name}Filter`])}
                style={styles.legendItem}
              >
                <View style={[styles.dot, { backgroundColor: color }]} />
                <ThemedText variant="metadata" color="textSecondary" style={styles.legendLabel}>
                  {label}
                </ThemedText>
                <ThemedText variant="rowTitle" tabular>
                  {count}
                </ThemedText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </DashboardCard>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  weekLabel: { flex: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  legendItem: {
    flexGrow: 1,
    minWidth: "45%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.controlTrack,
  },
  legendLabel: { flexGrow: 1 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
