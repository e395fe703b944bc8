import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RISK_ICONS, RISK_VARIANTS } from "@/components/hazards/hazard-appearance";
import { FieldFrame, SectionLabel, ThemedText } from "@/components/ui";
import type { Risk } from "@/lib/api/types";
import { colors, sizes, spacing, variantColors } from "@/theme";

import { ChoiceTile } from "./ChoiceTile";

const ASCENDING_RISKS = ["Low", "Medium", "High"] as const;

interface RiskPickerProps {
  value: Risk | undefined;
  onChange: (risk: Risk) => void;
  label?: string;
  error?: string;
}

export function RiskPicker({ value, onChange, label, error }: RiskPickerProps) {
  const { t } = useTranslation(["report", "common"]);
  const groupLabel = label ?? t("form.risk");

  return (
    <View style={styles.field}>
      <SectionLabel label={groupLabel} />
      <FieldFrame label={groupLabel} labelHidden error={error}>
        <View role="radiogroup" aria-label={groupLabel} style={styles.tiles}>
          {ASCENDING_RISKS.map((risk) => {
            const Icon = RISK_ICONS[risk];
            const riskColor = variantColors[RISK_VARIANTS[risk]].text;
            const fillColor = risk === "High" ? colors.dangerSolid : riskColor;
            const selected = risk === value;
            return (
              <ChoiceTile
                key={risk}
                label={t(`common:risk.${risk}`)}
                selected={selected}
                onPress={() => onChange(risk)}
                style={[
                  styles.tile,
                  selected && { backgroundColor: fillColor, borderColor: fillColor },
                ]}
              >
                <Icon size={sizes.iconMedium} color={selected ? colors.textInverse : riskColor} />
                <ThemedText variant="rowTitle" color={selected ? "textInverse" : "textPrimary"}>
                  {t(`common:risk.${risk}`)}
                </ThemedText>
              </ChoiceTile>
            );
          })}
        </View>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: { minWidth: "30%", flexDirection: "row", gap: 6 },
});
