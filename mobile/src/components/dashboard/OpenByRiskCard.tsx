import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RISK_ICONS, RISK_VARIANTS } from "@/components/hazards/hazard-appearance";
import { ThemedText, Touchable } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Dashboard, OpenHazardList } from "@/lib/dashboard/types";
import { radii, sizes, spacing, variantColors } from "@/theme";

import { DashboardCard } from "./DashboardCard";

interface OpenByRiskCardProps {
  figures: Dashboard["openByRisk"];
  openList: OpenHazardList;
}

export function OpenByRiskCard({ figures, openList }: OpenByRiskCardProps) {
  const { t } = useTranslation(["dashboard", "common"]);
  const { formatNumber } = useFormat();
  return (
    <DashboardCard title={t("openByRisk.title")} subtitle={t("openByRisk.subtitle")}>
      <View style={styles.row}>
        {figures.map(({ risk, count, filter }) => {
          const variant = RISK_VARIANTS[risk];
          const Icon = RISK_ICONS[risk];
          const riskLabel = t(`common:risk.${risk}`);
          const listTitle = t("lists.openByRisk", { risk: riskLabel });
          return (
            <Touchable
              key={risk}
              aria-label={`${listTitle}: ${formatNumber(count)}`}
              onPress={() => openList(listTitle, filter)}
              style={[styles.tile, { backgroundColor: variantColors[variant].fill }]}
            >
              <ThemedText variant="pageTitle" color={variant} tabular>
                {formatNumber(count)}
              </ThemedText>
              <View style={styles.label}>
                <Icon size={sizes.iconSmall} color={variantColors[variant].text} />
                <ThemedText variant="badge" color={variant}>
                  {riskLabel}
                </ThemedText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </DashboardCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
