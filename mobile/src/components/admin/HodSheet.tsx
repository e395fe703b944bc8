import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LabeledButton, ModalSheet } from "@/components/ui";
import { useUpdateUser } from "@/hooks/use-admin-mutations";
import type { AdminUser } from "@/lib/admin/types";

import { ErrorBanner } from "./ErrorBanner";
import { UserSearch } from "./UserSearch";
import { UserSheet } from "./UserSheet";

export function HodSheet({
  user,
  onClose,
}: {
  user: AdminUser;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("admin");
  const [isAddingUser, setIsAddingUser] = useState(false);
  const updateUser = useUpdateUser(user.id);
  const setHod = (hodUserId: string | null) =>
    updateUser.mutate({ hodUserId }, { onSuccess: onClose });
  const selectedId = updateUser.isPending ? updateUser.variables.hodUserId : user.hod?.id;

  return (
    <>
      <ModalSheet
        title={t("fields.hod")}
        subtitle={t("user.hodHint")}
        onClose={onClose}
        footer={
          user.hod || updateUser.error ? (
            <>
              <ErrorBanner error={updateUser.error} />
              {user.hod ? (
                <LabeledButton
                  variant="dangerText"
                  size="medium"
                  label={t("user.removeHod")}
                  onPress={() => setHod(null)}
                />
              ) : null}
            </>
          ) : null
        }
      >
        <UserSearch
          role="radio"
          filter={{ role: "hod" }}
          excludedId={user.id}
          emptyMessage={t("user.noHodsAvailable")}
          emptyAction={{ label: t("user.add"), onPress: () => setIsAddingUser(true) }}
          selectedIds={selectedId ? [selectedId] : []}
          onPress={({ id }) => setHod(id)}
        />
      </ModalSheet>
      {isAddingUser ? (
        <UserSheet
          defaults={{ role: "hod", plantIds: user.plantIds }}
          onClose={() => setIsAddingUser(false)}
          onSaved={({ id }) => setHod(id)}
        />
      ) : null}
    </>
  );
}
