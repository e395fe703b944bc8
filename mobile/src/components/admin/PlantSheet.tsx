import { getCalendars } from "expo-localization";
import Globe from "lucide-react-native/icons/globe";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  ChipRow,
  FieldFrame,
  ListRow,
  SelectableChip,
  SurfaceCard,
  SwitchRow,
} from "@/components/ui";
import { useAdminErrorMessage } from "@/hooks/use-admin-error-message";
import { useSavePlant } from "@/hooks/use-admin-mutations";
import { MAX_NAME_LENGTH, PLANT_TYPES, plantSchema } from "@/lib/admin/schemas";
import { formatTimeZoneName } from "@/lib/admin/time-zones";
import type { AdminPlant } from "@/lib/admin/types";

import { ControlledField } from "./ControlledField";
import { DeleteButton } from "./DeleteButton";
import { FormSheet } from "./FormSheet";
import { TimeZoneSheet } from "./TimeZoneSheet";
import { useAdminForm } from "./use-admin-form";

interface PlantSheetProps {
  /** Absent for a new plant. */
  plant?: AdminPlant;
  onClose: () => void;
  onSaved?: (plant: { id: string }) => void;
  onDeleted?: () => void;
}

export function PlantSheet({ plant, onClose, onSaved, onDeleted }: PlantSheetProps): ReactElement {
  const { t } = useTranslation(["admin", "common"]);
  const getErrorMessage = useAdminErrorMessage();
  const [isPickingTimeZone, setIsPickingTimeZone] = useState(false);
  const savePlant = useSavePlant(plant?.id);
  const { control, sheetProps } = useAdminForm({
    schema: plantSchema,
    defaultValues: {
      name: plant?.name ?? "",
      type: plant?.type ?? "plant",
      timeZone: plant?.timeZone ?? getCalendars()[0].timeZone ?? "",
      emergencyPhone: plant?.emergencyPhone ?? "",
      active: plant?.active ?? true,
    },
    save: (values) => savePlant.mutateAsync(values),
    onClose,
    onSaved,
  });
  const type = useController({ control, name: "type" }).field;
  const active = useController({ control, name: "active" }).field;
  const { field: timeZone, fieldState: timeZoneState } = useController({
    control,
    name: "timeZone",
  });

  return (
    <>
      <FormSheet title={t(plant ? "plant.edit" : "plant.add")} {...sheetProps}>
        <ControlledField
          control={control}
          name="name"
          label={t("fields.name")}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <FieldFrame label={t("fields.type")}>
          <ChipRow>
            {PLANT_TYPES.map((plantType) => (
              <SelectableChip
                key={plantType}
                role="radio"
                label={t(`common:plantType.${plantType}`)}
                selected={type.value === plantType}
                onPress={() => type.onChange(plantType)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
        <FieldFrame
          label={t("fields.timeZone")}
          error={timeZoneState.error ? getErrorMessage(timeZoneState.error.message) : undefined}
        >
          <SurfaceCard padded={false}>
            <ListRow
              icon={Globe}
              title={formatTimeZoneName(timeZone.value) || t("common:actions.select")}
              onPress={() => setIsPickingTimeZone(true)}
              testID="time-zone-button"
            />
          </SurfaceCard>
        </FieldFrame>
        <ControlledField
          control={control}
          name="emergencyPhone"
          label={t("fields.emergencyPhone")}
          hint={t("plant.emergencyPhoneHint")}
          inputMode="tel"
        />
        {plant && onDeleted ? (
          <>
            <SwitchRow
              padded={false}
              title={t("fields.active")}
              subtitle={t("location.activeHint")}
              value={active.value}
              onValueChange={active.onChange}
            />
            <DeleteButton kind="plant" record={plant} onDeleted={onDeleted} />
          </>
        ) : null}
      </FormSheet>
      {isPickingTimeZone ? (
        <TimeZoneSheet
          value={timeZone.value}
          onChange={timeZone.onChange}
          onClose={() => setIsPickingTimeZone(false)}
        />
      ) : null}
    </>
  );
}
