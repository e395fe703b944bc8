import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { LocalHazard } from "@/lib/hazards/types";
import { colors, radii, sizes, spacing, variantColors } from "@/theme";

import { ControlTypeLabel } from "./ControlTypeLabel";

/** The server sends earlier fixes only for an open recurring hazard, and only to EHS and its assignee. */
export function EarlierFixesCard({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  const { formatDate } = useFormat();
  if (hazard.earlierFixes.length === 0) return null;

  return (
    <View role="group" aria-label={t("earlierFixes.title")} style={styles.card}>
      <View style={styles.heading}>
        <Repeat size={sizes.iconMedium} color={variantColors.accent.text} />
        <View style={styles.text}>
          <ThemedText variant="control" color="accent">
            {t("earlierFixes.title")}
          </ThemedText>
          <ThemedText variant="supporting" color="accent">
            {t("earlierFixes.explanation")}
          </ThemedText>
        </View>
      </View>
      {hazard.earlierFixes.map((fix) => (
        <View key={fix.refNo} style={styles.fix}>
          <View style={styles.fixHeading}>
            <ThemedText variant="metadata" color="textMuted">
              {fix.refNo} · {formatDate(fix.closedAt)}
            </ThemedText>
            {fix.controlType ? <ControlTypeLabel controlType={fix.controlType} /> : null}
          </View>
          <ThemedText variant="supporting" numberOfLines={4}>
            {fix.description}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs + 2,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: variantColors.accent.fill,
  },
  heading: { flexDirection: "row", gap: spacing.sm, padding: spacing.xs },
  text: { flex: 1 },
  fix: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  fixHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
