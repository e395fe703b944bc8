import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui";
import { useSaveLocation } from "@/hooks/use-admin-mutations";
import { locationSchema, MAX_NAME_LENGTH } from "@/lib/admin/schemas";

import { ControlledField } from "./ControlledField";
import { DeleteButton } from "./DeleteButton";
import { FormSheet } from "./FormSheet";
import { useAdminForm } from "./use-admin-form";

interface LocationSheetProps {
  kind: "area" | "zone";
  parent: { id: string; name: string };
  /** Absent for a new area or zone. */
  location?: { id: string; name: string; active: boolean };
  onClose: () => void;
  onDeleted?: () => void;
}

export function LocationSheet({
  kind,
  parent,
  location,
  onClose,
  onDeleted = onClose,
}: LocationSheetProps): ReactElement {
  const { t } = useTranslation("admin");
  const saveLocation = useSaveLocation(kind, parent.id, location?.id);
  const { control, sheetProps } = useAdminForm({
    schema: locationSchema,
    defaultValues: { name: location?.name ?? "", active: location?.active ?? true },
    save: (values) => saveLocation.mutateAsync(values),
    onClose,
  });
  const active = useController({ control, name: "active" }).field;

  return (
    <FormSheet
      title={t(`${kind}.${location ? "edit" : "add"}`)}
      subtitle={parent.name}
      {...sheetProps}
    >
      <ControlledField
        control={control}
        name="name"
        label={t("fields.name")}
        hint={t(`${kind}.nameHint`)}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={sheetProps.onSave}
      />
      {location ? (
        <>
          <SwitchRow
            padded={false}
            title={t("fields.active")}
            subtitle={t("location.activeHint")}
            value={active.value}
            onValueChange={active.onChange}
          />
          <DeleteButton kind={kind} record={location} onDeleted={onDeleted} />
        </>
      ) : null}
    </FormSheet>
  );
}
