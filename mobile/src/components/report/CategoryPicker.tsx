import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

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

// Below this the longest translation would wrap as three tiles and one.
const MIN_WIDTH_FOR_ONE_ROW = 360;

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

/** The tiles and the near-miss switch are two controls for one value. */
export const CategoryPicker = memo(function CategoryPicker({
  value,
  onChange,
}: CategoryPickerProps) {
  const { t } = useTranslation(["report", "common"]);
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_WIDTH_FOR_ONE_ROW;
  const categoryBeforeNearMiss = useRef<Category>("Safety");

  function selectCategory(category: Category) {
    if (value !== "NearMiss") categoryBeforeNearMiss.current = value;
    onChange(category);
  }

  function renderTile(category: Category) {
    const Icon = CATEGORY_ICONS[category];
    const label = t(`common:category.${category}`);
    return (
      <ChoiceTile
        key={category}
        label={label}
        selected={category === value}
        onPress={() => selectCategory(category)}
        style={[
          styles.tile,
          hasTwoColumns && styles.halfWidthTile,
          category === value && styles.selectedTile,
        ]}
      >
        <Icon size={sizes.iconLarge} color={ICON_COLORS[category]} />
        <ThemedText variant="badge">{label}</ThemedText>
      </ChoiceTile>
    );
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
        {CATEGORIES.map(renderTile)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  nearMiss: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  halfWidthTile: { flexBasis: "40%" },
  tile: { minWidth: "20%", gap: spacing.xs, paddingVertical: spacing.sm },
  selectedTile: { borderColor: colors.primary700, backgroundColor: colors.primary50 },
});
