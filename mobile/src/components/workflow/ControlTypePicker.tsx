import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldFrame, OptionRow } from "@/components/ui";
import type { ControlType } from "@/lib/api/types";
import { CONTROL_TYPES } from "@/lib/hazards/workflow";
import { spacing } from "@/theme";

interface ControlTypePickerProps {
  value: ControlType | null;
  onChange: (controlType: ControlType | null) => void;
}

/** The choice is optional, so pressing the selected type clears it. */
export function ControlTypePicker({ value, onChange }: ControlTypePickerProps) {
  const { t } = useTranslation(["hazards", "common"]);
  return (
    <FieldFrame label={t("actionForm.controlType")} hint={t("actionForm.controlTypeHint")}>
      <View role="radiogroup" aria-label={t("actionForm.controlType")} style={styles.options}>
        {CONTROL_TYPES.map((controlType) => (
          <OptionRow
            key={controlType}
            title={t(`common:controlType.${controlType}`)}
            subtitle={t(`actionForm.controlTypes.${controlType}`)}
            selected={controlType === value}
            onPress={() => onChange(controlType === value ? null : controlType)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.xs + 2 } });
