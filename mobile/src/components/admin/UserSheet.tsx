import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipRow, FieldFrame, OptionRow, SelectableChip } from "@/components/ui";
import { useAdminErrorMessage } from "@/hooks/use-admin-error-message";
import { useSaveUser } from "@/hooks/use-admin-mutations";
import { useAdminPlants } from "@/hooks/use-admin-queries";
import { MAX_NAME_LENGTH, ROLES, userSchema } from "@/lib/admin/schemas";
import { getRetainedZoneIds, toggleItem, toggleRole } from "@/lib/admin/selection";
import type { AdminUser } from "@/lib/admin/types";
import type { Role } from "@/lib/api/types";

import { ControlledField } from "./ControlledField";
import { FormSheet } from "./FormSheet";
import { useAdminForm } from "./use-admin-form";

interface UserSheetProps {
  /** Absent for a new user. */
  user?: AdminUser;
  /** Preselected for a new user, beside the Reporter role. */
  defaults?: { role?: Role; plantIds?: string[] };
  onClose: () => void;
  onSaved?: (user: AdminUser) => void;
}

export function UserSheet({ user, defaults = {}, onClose, onSaved }: UserSheetProps): ReactElement {
  const { t } = useTranslation(["admin", "common"]);
  const getErrorMessage = useAdminErrorMessage();
  const plantsQuery = useAdminPlants();
  const saveUser = useSaveUser(user?.id);
  const { control, sheetProps } = useAdminForm({
    schema: userSchema,
    defaultValues: {
      name: user?.name ?? "",
      email: user?.email ?? "",
      phone: user?.phone ?? "",
      roles: user?.roles ?? (defaults.role ? ["reporter", defaults.role] : ["reporter"]),
      plantIds: user?.plantIds ?? defaults.plantIds ?? [],
    },
    save: (values) =>
      saveUser.mutateAsync({ ...values, zoneIds: getRetainedZoneIds(user?.zones ?? [], values) }),
    onClose,
    onSaved,
  });
  const { field: roles, fieldState: rolesState } = useController({ control, name: "roles" });
  const plantIds = useController({ control, name: "plantIds" }).field;
  const plants = (plantsQuery.data ?? []).filter(
    ({ id, active }) => active || user?.plantIds.includes(id),
  );

  return (
    <FormSheet
      title={t(user ? "user.edit" : "user.add")}
      {...sheetProps}
      // The roles can be scrolled out of view, so their error appears beside the Save button.
      error={sheetProps.error ?? rolesState.error?.message}
    >
      <ControlledField
        control={control}
        name="name"
        label={t("fields.name")}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <ControlledField
        control={control}
        name="email"
        label={t("fields.email")}
        hint={t("user.emailHint")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ControlledField
        control={control}
        name="phone"
        label={t("fields.phone")}
        hint={t("user.phoneHint")}
        inputMode="tel"
      />
      <FieldFrame label={t("fields.roles")}>
        {ROLES.map((role) => (
          <OptionRow
            key={role}
            role="checkbox"
            title={t(`common:role.${role}`)}
            subtitle={t(`roleHints.${role}`)}
            selected={roles.value.includes(role)}
            onPress={() => roles.onChange(toggleRole(roles.value, role))}
          />
        ))}
      </FieldFrame>
      <FieldFrame
        label={t("fields.plants")}
        hint={
          plantsQuery.isSuccess && plants.length === 0 ? t("user.noPlantsAvailable") : undefined
        }
        error={plantsQuery.isLoadingError ? getErrorMessage(plantsQuery.error) : undefined}
      >
        <ChipRow>
          {plants.map(({ id, name }) => (
            <SelectableChip
              key={id}
              role="checkbox"
              label={name}
              selected={plantIds.value.includes(id)}
              onPress={() => plantIds.onChange(toggleItem(plantIds.value, id))}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </FormSheet>
  );
}
