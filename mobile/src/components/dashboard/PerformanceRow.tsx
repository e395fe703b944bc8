import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatusLabel, ThemedText, Touchable } from "@/components/ui";
import { sizes, spacing, type Variant } from "@/theme";

interface PerformanceRowProps {
  label: string;
  detail?: string;
  value: number | null;
  previousValue: number | null;
  formatValue: (value: number) => string;
  /** Formats the absolute difference. Defaults to `formatValue`. */
  formatChange?: (difference: number) => string;
  /** Omitted where neither direction is better: more reports can mean more vigilance. */
  betterDirection?: "up" | "down";
  onPress: () => void;
}

export function PerformanceRow({
  label,
  detail,
  value,
  previousValue,
  formatValue,
  formatChange = formatValue,
  betterDirection,
  onPress,
}: PerformanceRowProps) {
  const { t } = useTranslation("dashboard");
  const difference = value === null || previousValue === null ? 0 : value - previousValue;
  const direction = difference > 0 ? "up" : "down";
  const change = difference === 0 ? undefined : formatChange(Math.abs(difference));
  const formattedValue = value === null ? undefined : formatValue(value);

  let variant: Variant = "neutral";
  if (betterDirection) variant = direction === betterDirection ? "success" : "danger";
  const spokenParts = [formattedValue, detail, change && t(`performance.${direction}`, { change })];

  return (
    <Touchable
      aria-label={`${label}: ${spokenParts.filter(Boolean).join(", ")}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.labels}>
        <ThemedText variant="rowTitle">{label}</ThemedText>
        {detail ? (
          <ThemedText variant="metadata" color="textMuted">
            {detail}
          </ThemedText>
        ) : null}
      </View>
      <View style={styles.values}>
        <ThemedText variant="sectionTitle" tabular>
          {formattedValue ?? "–"}
        </ThemedText>
        {change ? (
          <View>
            <StatusLabel
              label={change}
              variant={variant}
              icon={direction === "up" ? ArrowUp : ArrowDown}
            />
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  labels: { flex: 1 },
  values: { alignItems: "flex-end" },
});
