import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SelectField } from "@/components/ui";
import { useReference } from "@/hooks/use-reference";
import { findLocation } from "@/lib/report/zones";
import { spacing } from "@/theme";

import { LocationsUnavailable } from "./LocationsUnavailable";

interface LocationPickerProps {
  zoneId: string | null;
  onChange: (zoneId: string | null) => void;
  /** Restricts the choice to this plant and hides the plant picker. */
  plantId?: string;
  error?: string;
}

interface Option {
  value: string;
  label: string;
}

function buildOptions(locations: { id: string; name: string; active: boolean }[]): Option[] {
  return locations
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((left, right) => left.label.localeCompare(right.label, undefined, { numeric: true }));
}

function getSoleValue(options: Option[]): string | null {
  return options.length === 1 ? (options[0]?.value ?? null) : null;
}

/** Cascading plant, area and zone pickers. A plant or area with no alternative is preselected. */
export function LocationPicker({ zoneId, onChange, plantId, error }: LocationPickerProps) {
  const { t } = useTranslation("report");
  const { data: reference, isPending } = useReference();
  const [pickedPlantId, setPickedPlantId] = useState<string | null>(null);
  const [pickedAreaId, setPickedAreaId] = useState<string | null>(null);

  if (isPending) return null;
  if (!reference) return <LocationsUnavailable />;

  const location = findLocation(reference, zoneId);
  const plantOptions = buildOptions(reference.plants);
  const selectedPlantId =
    plantId ?? location?.plant.id ?? pickedPlantId ?? getSoleValue(plantOptions);
  const areaOptions = buildOptions(
    reference.areas.filter((area) => area.plantId === selectedPlantId),
  );
  const selectedAreaId = location?.area.id ?? pickedAreaId ?? getSoleValue(areaOptions);
  const zoneOptions = buildOptions(
    reference.zones.filter((zone) => zone.areaId === selectedAreaId),
  );

  function selectParents(nextPlantId: string | null, nextAreaId: string | null) {
    setPickedPlantId(nextPlantId);
    setPickedAreaId(nextAreaId);
    onChange(null);
  }

  return (
    <View style={styles.pickers}>
      {plantId ? null : (
        <SelectField
          label={t("location.plant")}
          placeholder={t("location.choosePlant")}
          value={selectedPlantId}
          options={plantOptions}
          onChange={(id) => selectParents(id, null)}
          error={plantOptions.length === 0 ? t("location.noPlant") : undefined}
        />
      )}
      <SelectField
        label={t("location.area")}
        placeholder={t("location.chooseArea")}
        value={selectedAreaId}
        options={areaOptions}
        onChange={(id) => selectParents(selectedPlantId, id)}
        disabled={!selectedPlantId}
      />
      <SelectField
        label={t("location.zone")}
        placeholder={t("location.chooseZone")}
        value={zoneId}
        options={zoneOptions}
        onChange={onChange}
        disabled={!selectedAreaId}
        error={error}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pickers: { gap: spacing.md } });
