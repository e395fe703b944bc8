import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  RISK_ICONS,
  RISK_VARIANTS,
  SELECTED_RISK_COLORS,
} from "@/components/hazards/hazard-appearance";
import { FieldFrame, SectionLabel, ThemedText } from "@/components/ui";
import type { Risk } from "@/lib/api/types";
import { colors, sizes, spacing, variantColors } from "@/theme";

import { ChoiceTile } from "./ChoiceTile";

const ASCENDING_RISKS = ["Low", "Medium", "High"] as const;
// Three fit a 320-point screen. It grows with the text size, so that large labels wrap instead.
const MIN_TILE_WIDTH = 92;

interface RiskPickerProps {
  value: Risk | undefined;
  onChange: (risk: Risk) => void;
  label?: string;
  error?: string;
}

export const RiskPicker = memo(function RiskPicker({
  value,
  onChange,
  label,
  error,
}: RiskPickerProps) {
  const { t } = useTranslation(["report", "common"]);
  const { fontScale } = useWindowDimensions();
  const groupLabel = label ?? t("form.risk");

  return (
    <View style={styles.field}>
      <SectionLabel label={groupLabel} />
      <FieldFrame label={groupLabel} labelHidden error={error}>
        <View role="radiogroup" aria-label={groupLabel} style={styles.tiles}>
          {ASCENDING_RISKS.map((risk) => {
            const Icon = RISK_ICONS[risk];
            const riskColor = variantColors[RISK_VARIANTS[risk]].text;
            const { fill, text } = SELECTED_RISK_COLORS[risk];
            const selected = risk === value;
            return (
              <ChoiceTile
                key={risk}
                label={t(`common:risk.${risk}`)}
                selected={selected}
                onPress={() => onChange(risk)}
                style={[
                  styles.tile,
                  { flexBasis: MIN_TILE_WIDTH * fontScale },
                  selected && { backgroundColor: colors[fill], borderColor: colors[fill] },
                ]}
              >
                <Icon size={sizes.iconMedium} color={selected ? colors[text] : riskColor} />
                <ThemedText variant="rowTitle" color={selected ? text : "textPrimary"}>
                  {t(`common:risk.${risk}`)}
                </ThemedText>
              </ChoiceTile>
            );
          })}
        </View>
      </FieldFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: { flexDirection: "row", gap: 6, paddingHorizontal: 0 },
});
