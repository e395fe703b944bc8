import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipRow, FormField, SelectableChip } from "@/components/ui";
import type { Category } from "@/lib/api/types";
import { countCharacters } from "@/lib/hazards/schemas";
import { LIMITS } from "@/lib/hazards/workflow";
import { appendPhrase, removePhrase } from "@/lib/report/phrases";
import { spacing } from "@/theme";

const PHRASE_KEYS = {
  Safety: ["blockedExit", "spill", "missingGuard", "exposedWiring", "tripHazard", "fireEquipment"],
  Health: ["dust", "noise", "heavyLifting", "temperature", "missingPpe"],
  Environment: ["oilLeak", "waste", "drain", "emissions", "waterLeak"],
  NearMiss: ["vehicle", "fallingObject", "slip", "machineStart"],
} as const satisfies Record<Category, readonly string[]>;

interface DescriptionFieldProps {
  value: string;
  onChange: (description: string) => void;
  category: Category;
  error?: string;
}

export function DescriptionField({ value, onChange, category, error }: DescriptionFieldProps) {
  const { t } = useTranslation("report");

  return (
    <View style={styles.field}>
      {/* No maxLength: it counts UTF-16 units and would cut pasted or dictated text. */}
      <FormField
        label={t("form.description")}
        labelHidden
        placeholder={t("form.descriptionPlaceholder")}
        multiline
        value={value}
        onChangeText={onChange}
        counter={`${countCharacters(value)} / ${LIMITS.description.max}`}
        error={error}
      />
      <ChipRow scrollable>
        {PHRASE_KEYS[category].map((key) => {
          const phrase = t(`phrases.${key}.text`);
          const isIncluded = value.includes(phrase);
          return (
            <SelectableChip
              key={key}
              role="checkbox"
              label={t(`phrases.${key}.label`)}
              selected={isIncluded}
              onPress={() =>
                onChange(isIncluded ? removePhrase(value, phrase) : appendPhrase(value, phrase))
              }
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
