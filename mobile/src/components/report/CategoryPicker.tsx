import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CATEGORY_ICONS } from "@/components/hazards/hazard-appearance";
import { SectionLabel, ThemedText, ToggleSwitch } from "@/components/ui";
import type { Category } from "@/lib/api/types";
import { CATEGORIES } from "@/lib/hazards/workflow";
import { colors, sizes, spacing } from "@/theme";

import { ChoiceTile } from "./ChoiceTile";

const ICON_COLORS: Record<Category, string> = {
  Safety: colors.primary700,
  Health: colors.infoSolid,
  Environment: colors.successSolid,
  NearMiss: colors.warningSolid,
};

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

/** The tiles and the near-miss switch are two controls for one value. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation(["report", "common"]);
  const categoryBeforeNearMiss = useRef<Category>("Safety");

  function selectCategory(category: Category) {
    if (value !== "NearMiss") categoryBeforeNearMiss.current = value;
    onChange(category);
  }

  return (
    <View>
      <SectionLabel
        label={t("form.category")}
        trailing={
          <View style={styles.nearMiss}>
            <ThemedText variant="supporting" color="textSecondary" aria-hidden>
              {t("common:category.NearMiss")}
            </ThemedText>
            <ToggleSwitch
              label={t("common:category.NearMiss")}
              value={value === "NearMiss"}
              onValueChange={(isOn) =>
                selectCategory(isOn ? "NearMiss" : categoryBeforeNearMiss.current)
              }
            />
          </View>
        }
      />
      <View role="radiogroup" aria-label={t("form.category")} style={styles.tiles}>
        {CATEGORIES.map((category) => {
          const Icon = CATEGORY_ICONS[category];
          const label = t(`common:category.${category}`);
          return (
            <ChoiceTile
              key={category}
              label={label}
              selected={category === value}
              onPress={() => selectCategory(category)}
              style={[styles.tile, category === value && styles.selectedTile]}
            >
              <Icon size={sizes.iconLarge} color={ICON_COLORS[category]} />
              <ThemedText variant="badge">{label}</ThemedText>
            </ChoiceTile>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  nearMiss: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: { minWidth: "20%", gap: spacing.xs, paddingVertical: spacing.sm },
  selectedTile: { borderColor: colors.primary700, backgroundColor: colors.primary50 },
});
