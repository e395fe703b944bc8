import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSetInCharges } from "@/hooks/use-admin-mutations";
import { toggleItem } from "@/lib/admin/selection";
import type { AdminZone } from "@/lib/admin/types";

import { FormSheet } from "./FormSheet";
import { UserSearch } from "./UserSearch";
import { UserSheet } from "./UserSheet";

export function InChargesSheet({
  zone,
  onClose,
}: {
  zone: AdminZone;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("admin");
  const [changedIds, setChangedIds] = useState<string[] | null>(null);
  const [isAddingUser, setIsAddingUser] = useState(false);
  const selectedIds = changedIds ?? zone.inCharges.map(({ id }) => id);
  const setInCharges = useSetInCharges(zone.id);

  return (
    <>
      <FormSheet
        title={t("fields.inCharges")}
        subtitle={zone.name}
        hasUnsavedChanges={changedIds !== null}
        isSaving={setInCharges.isPending}
        error={setInCharges.error}
        onSave={() => setInCharges.mutate(selectedIds, { onSuccess: onClose })}
        onClose={onClose}
      >
        <UserSearch
          role="checkbox"
          filter={{ role: "assignee", plantId: zone.plantId }}
          pinnedOptions={zone.inCharges.map(({ id, name, active }) => ({
            id,
            title: name,
            subtitle: active ? undefined : t("inactive"),
          }))}
          emptyMessage={t("zone.noAssignees")}
          emptyAction={{ label: t("user.add"), onPress: () => setIsAddingUser(true) }}
          selectedIds={selectedIds}
          onPress={({ id }) => setChangedIds(toggleItem(selectedIds, id))}
        />
      </FormSheet>
      {isAddingUser ? (
        <UserSheet
          defaults={{ role: "assignee", plantIds: [zone.plantId] }}
          onClose={() => setIsAddingUser(false)}
          onSaved={({ id }) => setChangedIds([...selectedIds, id])}
        />
      ) : null}
    </>
  );
}
