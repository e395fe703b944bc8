import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import { ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { computeAxisMaximum, selectLabelIndexes } from "@/lib/dashboard/chart-scale";
import { colors, textStyles } from "@/theme";

const PLOT_HEIGHT = 112;
/** gifted-charts draws the maximum this far below its top edge. */
const PLOT_TOP = 10;
const EDGE_INSET = 6;
const AXIS_DIGIT_WIDTH = 9;
const AXIS_PADDING = 14;
const MAX_MARKED_POINT_COUNT = 6;
const MAX_THICK_LINE_POINT_COUNT = 30;

interface WeeklyLineChartProps {
  /** The first day of each week; at least two. */
  dates: string[];
  /** The first line is filled. */
  lines: { color: string; values: number[] }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  description: string;
}

export function WeeklyLineChart({
  dates,
  lines,
  selectedIndex,
  onSelect,
  description,
}: WeeklyLineChartProps) {
  const { formatDate } = useFormat();
  const [width, setWidth] = useState(0);

  const maximum = computeAxisMaximum(Math.max(...lines.flatMap((line) => line.values)));
  const axisWidth = String(maximum).length * AXIS_DIGIT_WIDTH + AXIS_PADDING;
  const plotWidth = width - axisWidth;
  const lastIndex = dates.length - 1;
  const pointSpacing = (plotWidth - 2 * EDGE_INSET) / lastIndex;

  function selectNearestWeek(x: number) {
    const index = Math.round((x - axisWidth - EDGE_INSET) / pointSpacing);
    onSelect(Math.min(Math.max(index, 0), lastIndex));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 ? (
          <>
            <View
              style={[
                styles.marker,
                { left: axisWidth + EDGE_INSET + selectedIndex * pointSpacing - 1 },
              ]}
            />
            <LineChart
              dataSet={lines.map(({ color, values }, lineIndex) => ({
                data: values.map((value, index) => ({
                  value,
                  hideDataPoint: index !== selectedIndex && dates.length > MAX_MARKED_POINT_COUNT,
                })),
                color,
                dataPointsColor: color,
                dataPointsRadius: 4,
                thickness: dates.length > MAX_THICK_LINE_POINT_COUNT ? 1.4 : 2.4,
                areaChart: lineIndex === 0,
                startFillColor: color,
                endFillColor: color,
                startOpacity: 0.16,
                endOpacity: 0.03,
              }))}
              width={plotWidth}
              height={PLOT_HEIGHT}
              initialSpacing={EDGE_INSET}
              spacing={pointSpacing}
              endSpacing={0}
              overflowBottom={EDGE_INSET}
              maxValue={maximum}
              noOfSections={2}
              rulesColor={colors.inputBorder}
              xAxisColor={colors.inputBorder}
              xAxisLabelsHeight={0}
              yAxisThickness={0}
              yAxisLabelWidth={axisWidth}
              yAxisTextStyle={styles.axisText}
              allowFontScaling={false}
              disableScroll
            />
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={(event) => selectNearestWeek(event.nativeEvent.locationX)}
              style={StyleSheet.absoluteFill}
            />
          </>
        ) : null}
      </View>
      <View style={[styles.dates, { marginLeft: axisWidth }]}>
        {selectLabelIndexes(dates.length).map((index) => (
          <ThemedText key={index} variant="metadata" color="textMuted" maxFontSizeMultiplier={1.2}>
            {formatDate(parseISO(dates[index] ?? ""))}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 2 * PLOT_TOP },
  marker: {
    position: "absolute",
    top: PLOT_TOP,
    width: 2,
    height: PLOT_HEIGHT,
    backgroundColor: colors.primary100,
  },
  axisText: { ...textStyles.metadata, color: colors.textMuted },
  dates: { flexDirection: "row", justifyContent: "space-between" },
});
