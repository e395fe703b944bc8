import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipRow, HeaderPill } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useReference } from "@/hooks/use-reference";
import type { DashboardFilter } from "@/lib/dashboard/types";
import { CATEGORIES } from "@/lib/hazards/workflow";

import { ChoiceSheet } from "./ChoiceSheet";
import { DateRangeSheet } from "./DateRangeSheet";
import { useRangeLabel } from "./use-range-label";

type FilterName = "dateRange" | "plant" | "category";

interface DashboardFiltersProps {
  filter: DashboardFilter;
  onChange: (filter: DashboardFilter) => void;
}

export function DashboardFilters({ filter, onChange }: DashboardFiltersProps) {
  const { t } = useTranslation(["dashboard", "common"]);
  const getRangeLabel = useRangeLabel();
  const { plantIds } = useCurrentUser();
  const { data: reference } = useReference();
  const [openSheet, setOpenSheet] = useState<FilterName | null>(null);

  const plants = reference?.plants.filter((plant) => plantIds.includes(plant.id)) ?? [];
  const labels: Record<FilterName, string> = {
    dateRange: getRangeLabel(filter.range),
    plant: plants.find((plant) => plant.id === filter.plant)?.name ?? t("filters.allPlants"),
    category: filter.category
      ? t(`common:category.${filter.category}`)
      : t("filters.allCategories"),
  };

  const closeSheet = () => setOpenSheet(null);
  function applyChange(change: Partial<DashboardFilter>) {
    onChange({ ...filter, ...change });
    closeSheet();
  }

  return (
    <>
      <View style={styles.pills}>
        <ChipRow scrollable>
          {(["dateRange", "plant", "category"] as const).map((name) => (
            <HeaderPill
              key={name}
              label={labels[name]}
              accessibilityLabel={`${t(`filters.${name}`)}: ${labels[name]}`}
              trailingIcon={ChevronDown}
              onPress={() => setOpenSheet(name)}
            />
          ))}
        </ChipRow>
      </View>
      {openSheet === "dateRange" ? (
        <DateRangeSheet
          range={filter.range}
          onChange={(range) => applyChange({ range })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === "plant" ? (
        <ChoiceSheet
          title={t("filters.plant")}
          options={[
            { value: undefined, label: t("filters.allPlants") },
            ...plants.map((plant) => ({ value: plant.id, label: plant.name })),
          ]}
          value={filter.plant}
          onChange={(plant) => applyChange({ plant })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === "category" ? (
        <ChoiceSheet
          title={t("filters.category")}
          options={[
            { value: undefined, label: t("filters.allCategories") },
            ...CATEGORIES.map((value) => ({ value, label: t(`common:category.${value}`) })),
          ]}
          value={filter.category}
          onChange={(category) => applyChange({ category })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ pills: { width: "100%" } });
