import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CATEGORY_ICONS, RISK_ICONS } from "@/components/hazards/hazard-appearance";
import {
  ButtonRow,
  ChipRow,
  FieldFrame,
  LabeledButton,
  ModalSheet,
  SelectableChip,
  SelectField,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useReference } from "@/hooks/use-reference";
import { CATEGORIES, RISKS, STATUSES } from "@/lib/hazards/workflow";
import { toggleValue, type FilterSelection } from "@/lib/resolving/list-filters";
import { getZoneOptions } from "@/lib/resolving/zone-options";

const ANY_ZONE = "any";

interface FilterSheetProps {
  initialSelection: FilterSelection;
  onApply: (selection: FilterSelection) => void;
  onClose: () => void;
}

export function FilterSheet({ initialSelection, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation(["hazards", "common"]);
  const user = useCurrentUser();
  const { data: reference } = useReference();
  const [selection, setSelection] = useState(initialSelection);

  function updateSelection(update: FilterSelection): void {
    setSelection({ ...selection, ...update });
  }

  function applySelection(appliedSelection: FilterSelection): void {
    onApply(appliedSelection);
    onClose();
  }

  return (
    <ModalSheet
      title={t("filters.title")}
      onClose={onClose}
      footer={
        <ButtonRow>
          <LabeledButton
            label={t("filters.clear")}
            variant="secondary"
            onPress={() => applySelection({})}
          />
          <LabeledButton label={t("filters.apply")} onPress={() => applySelection(selection)} />
        </ButtonRow>
      }
    >
      <FieldFrame label={t("filters.status")}>
        <ChipRow>
          {STATUSES.map((status) => (
            <SelectableChip
              key={status}
              role="checkbox"
              label={t(`common:status.${status}`)}
              selected={selection.status?.includes(status) ?? false}
              onPress={() => updateSelection({ status: toggleValue(selection.status, status) })}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FieldFrame label={t("filters.risk")}>
        <ChipRow>
          {RISKS.map((risk) => (
            <SelectableChip
              key={risk}
              role="radio"
              icon={RISK_ICONS[risk]}
              label={t(`common:risk.${risk}`)}
              selected={selection.risk === risk}
              onPress={() => updateSelection({ risk: selection.risk === risk ? undefined : risk })}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FieldFrame label={t("filters.category")}>
        <ChipRow>
          {CATEGORIES.map((category) => (
            <SelectableChip
              key={category}
              role="radio"
              icon={CATEGORY_ICONS[category]}
              label={t(`common:category.${category}`)}
              selected={selection.category === category}
              onPress={() =>
                updateSelection({
                  category: selection.category === category ? undefined : category,
                })
              }
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <SelectField
        label={t("filters.zone")}
        value={selection.zone ?? ANY_ZONE}
        options={[
          { value: ANY_ZONE, label: t("filters.anyZone") },
          ...getZoneOptions(reference, user.plantIds),
        ]}
        onChange={(zone) => updateSelection({ zone: zone === ANY_ZONE ? undefined : zone })}
      />
    </ModalSheet>
  );
}
