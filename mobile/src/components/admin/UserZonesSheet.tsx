import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateUser } from "@/hooks/use-admin-mutations";
import { useZonesOfPlants } from "@/hooks/use-admin-queries";
import { getRetainedZoneIds, toggleItem } from "@/lib/admin/selection";
import type { AdminUser } from "@/lib/admin/types";

import { FormSheet } from "./FormSheet";
import { OptionSearch } from "./OptionSearch";
import { QueryContent } from "./QueryContent";

export function UserZonesSheet({
  user,
  onClose,
}: {
  user: AdminUser;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("admin");
  const [changedIds, setChangedIds] = useState<string[] | null>(null);
  const zoneIds = changedIds ?? getRetainedZoneIds(user.zones, user);
  const query = useZonesOfPlants(user.plantIds);
  const updateUser = useUpdateUser(user.id);

  return (
    <FormSheet
      title={t("fields.zones")}
      subtitle={user.name}
      hasUnsavedChanges={changedIds !== null}
      isSaving={updateUser.isPending}
      error={updateUser.error}
      onSave={() => updateUser.mutate({ zoneIds }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <QueryContent query={query}>
        {(zones) => (
          <OptionSearch
            role="checkbox"
            placeholder={t("user.zoneSearch")}
            emptyMessage={t("user.noZonesAvailable")}
            options={zones.map(({ id, name, plantName, areaName }) => ({
              id,
              title: name,
              subtitle: `${plantName} · ${areaName}`,
            }))}
            selectedIds={zoneIds}
            onPress={({ id }) => setChangedIds(toggleItem(zoneIds, id))}
          />
        )}
      </QueryContent>
    </FormSheet>
  );
}
