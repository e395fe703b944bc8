import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { ChipRow, SelectableChip } from "@/components/ui";
import { useReference } from "@/hooks/use-reference";
import { toggleValue, type FilterSelection } from "@/lib/resolving/list-filters";

interface AppliedFiltersProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

/** One chip for each filter in force; pressing a chip removes its filter. */
export function AppliedFilters({ selection, onChange }: AppliedFiltersProps) {
  const { t } = useTranslation("common");
  const { data: reference } = useReference();
  const { status: statuses, risk, category } = selection;
  const zone = reference?.zones.find(({ id }) => id === selection.zone);

  function renderChip(label: string, removal: FilterSelection) {
    return (
      <SelectableChip
        key={label}
        label={label}
        icon={X}
        selected
        onPress={() => onChange({ ...selection, ...removal })}
      />
    );
  }

  return (
    <ChipRow scrollable>
      {statuses?.map((status) =>
        renderChip(t(`status.${status}`), { status: toggleValue(statuses, status) }),
      )}
      {risk ? renderChip(t(`risk.${risk}`), { risk: undefined }) : null}
      {category ? renderChip(t(`category.${category}`), { category: undefined }) : null}
      {zone ? renderChip(zone.name, { zone: undefined }) : null}
    </ChipRow>
  );
}
