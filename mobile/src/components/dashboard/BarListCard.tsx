import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LabeledButton, ThemedText, Touchable } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { RemoteHazardFilter } from "@/lib/api/types";
import type { OpenHazardList } from "@/lib/dashboard/types";
import { colors, radii, sizes, spacing } from "@/theme";

import { DashboardCard } from "./DashboardCard";

const COLLAPSED_BAR_COUNT = 5;
const BAR_HEIGHT = 7;

export interface Bar {
  key: string;
  label: string;
  detail?: string;
  color?: string;
  count: number;
  filter: RemoteHazardFilter;
}

interface BarListCardProps {
  title: string;
  subtitle?: string;
  emptyMessage: string;
  bars: Bar[];
  openList: OpenHazardList;
  testID: string;
}

/** Horizontal bars under their labels, where a long name can wrap. */
export function BarListCard({ bars, emptyMessage, openList, ...card }: BarListCardProps) {
  const { t } = useTranslation("dashboard");
  const { formatNumber } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const largestCount = Math.max(0, ...bars.map((bar) => bar.count));
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);

  return (
    <DashboardCard {...card} emptyMessage={largestCount === 0 ? emptyMessage : undefined}>
      <View>
        {visibleBars.map(({ key, label, detail, color = colors.primary700, count, filter }) => (
          <Touchable
            key={key}
            aria-label={`${detail ? `${label}, ${detail}` : label}: ${formatNumber(count)}`}
            onPress={() => openList(label, filter)}
            style={styles.row}
          >
            <View style={styles.labels}>
              <ThemedText variant="rowTitle" style={styles.name}>
                {label}
                {detail ? (
                  <ThemedText variant="metadata" color="textMuted">{` · ${detail}`}</ThemedText>
                ) : null}
              </ThemedText>
              <ThemedText variant="rowTitle" tabular>
                {formatNumber(count)}
              </ThemedText>
            </View>
            <View style={styles.track}>
              {count > 0 ? (
                <View
                  style={[
                    styles.bar,
                    { width: `${(100 * count) / largestCount}%`, backgroundColor: color },
                  ]}
                />
              ) : null}
            </View>
          </Touchable>
        ))}
      </View>
      {bars.length > COLLAPSED_BAR_COUNT ? (
        <LabeledButton
          variant="text"
          size="medium"
          label={
            isExpanded
              ? t("bars.showFewer")
              : t("bars.showMore", { count: bars.length - COLLAPSED_BAR_COUNT })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
    </DashboardCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  labels: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  name: { flex: 1 },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
});
