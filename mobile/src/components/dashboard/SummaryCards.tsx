import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Divider, SurfaceCard, ThemedText, Touchable } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Dashboard, OpenHazardList } from "@/lib/dashboard/types";
import { sizes, spacing } from "@/theme";

import { ComplianceRing } from "./ComplianceRing";
import { FigureLink } from "./FigureLink";

const CARD_MIN_WIDTH = 136;

function CountRow({
  label,
  count,
  onPress,
}: {
  label: string;
  count: number;
  onPress: () => void;
}) {
  const value = useFormat().formatNumber(count);
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.countRow}>
      <ThemedText variant="label" color="textSecondary">
        {label}
      </ThemedText>
      <ThemedText variant={count < 1000 ? "display" : "heading"} tabular>
        {value}
      </ThemedText>
    </Touchable>
  );
}

export function SummaryCards({
  dashboard,
  openList,
}: {
  dashboard: Dashboard;
  openList: OpenHazardList;
}) {
  const { t } = useTranslation("dashboard");
  const { formatNumber } = useFormat();
  // The basis grows with the text, so that large text wraps the cards into a column.
  const cardStyle = { flexGrow: 1, flexBasis: CARD_MIN_WIDTH * useWindowDimensions().fontScale };
  const { overdueCount, olderOpenCount } = dashboard;

  return (
    <View style={styles.row}>
      <SurfaceCard padded={false} style={[cardStyle, styles.counts]}>
        <CountRow
          label={t("summary.open")}
          count={dashboard.openCount}
          onPress={() => openList(t("summary.open"), dashboard.openFilter)}
        />
        {olderOpenCount > 0 ? (
          <FigureLink
            label={t("summary.olderOpen", {
              count: olderOpenCount,
              value: formatNumber(olderOpenCount),
            })}
            onPress={() => openList(t("lists.olderOpen"), dashboard.olderOpenFilter)}
          />
        ) : null}
        <Divider />
        <CountRow
          label={t("summary.closed")}
          count={dashboard.closedCount}
          onPress={() => openList(t("summary.closed"), dashboard.closedFilter)}
        />
        <Divider />
        <FigureLink
          label={t("summary.overdue", { count: overdueCount, value: formatNumber(overdueCount) })}
          isAlert={overdueCount > 0}
          onPress={() => openList(t("lists.overdue"), dashboard.overdueFilter)}
        />
      </SurfaceCard>
      <SurfaceCard padded={false} style={[cardStyle, styles.complianceCard]}>
        <ComplianceRing compliance={dashboard.slaCompliance} openList={openList} />
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  counts: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  countRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
  complianceCard: { paddingHorizontal: spacing.md },
});
