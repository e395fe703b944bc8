import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Factory from "lucide-react-native/icons/factory";
import IdCard from "lucide-react-native/icons/id-card";
import MapPin from "lucide-react-native/icons/map-pin";
import Network from "lucide-react-native/icons/network";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { DeleteButton } from "@/components/admin/DeleteButton";
import { ErrorBanner } from "@/components/admin/ErrorBanner";
import { HodSheet } from "@/components/admin/HodSheet";
import { InactiveLabel } from "@/components/admin/InactiveLabel";
import { UserSheet } from "@/components/admin/UserSheet";
import { UserZonesSheet } from "@/components/admin/UserZonesSheet";
import { Avatar, GroupedList, IconButton, ListRow, SwitchRow, ThemedText } from "@/components/ui";
import { useUpdateUser } from "@/hooks/use-admin-mutations";
import { useAdminPlants, useAdminUser } from "@/hooks/use-admin-queries";
import { useConfirm } from "@/hooks/use-confirm";
import type { AdminUser } from "@/lib/admin/types";
import type { AdminScreenProps } from "@/navigation/admin-routes";
import { spacing } from "@/theme";

const MAX_NAMED_ZONE_COUNT = 3;

export function UserScreen({ navigation, route }: AdminScreenProps<"User">): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation(["admin", "common"]);
  const confirm = useConfirm();
  const query = useAdminUser(userId);
  const plants = useAdminPlants().data;
  const updateUser = useUpdateUser(userId);
  const [sheet, setSheet] = useState<"edit" | "zones" | "hod" | null>(null);
  const closeSheet = () => setSheet(null);
  const editUser = () => setSheet("edit");

  async function deactivateUser(user: AdminUser): Promise<void> {
    if (user.openHazardCount > 0) {
      return navigation.navigate("Reassign", { userId, shouldDeactivate: true });
    }
    const isConfirmed = await confirm({
      title: t("user.deactivateTitle", { name: user.name }),
      message: t("user.deactivateMessage"),
      confirmLabel: t("user.deactivate"),
      destructive: true,
    });
    if (isConfirmed) {
      updateUser.mutate({ active: false });
    }
  }

  function formatPlants({ plantIds }: AdminUser): string | undefined {
    const names = plants?.filter(({ id }) => plantIds.includes(id)).map(({ name }) => name);
    return plantIds.length === 0 ? t("none") : names?.join(", ");
  }

  function formatZones({ zones }: AdminUser): string {
    return zones.length > MAX_NAMED_ZONE_COUNT
      ? t("zoneCount", { count: zones.length })
      : zones.map(({ name }) => name).join(", ") || t("none");
  }

  return (
    <AdminScreen
      title={t("targetTypes.user")}
      query={query}
      headerButton={<IconButton icon={Pencil} label={t("user.edit")} onPress={editUser} />}
      footer={updateUser.error ? <ErrorBanner error={updateUser.error} /> : null}
    >
      {(user) => (
        <>
          <View style={styles.identity}>
            <Avatar name={user.name} size={64} variant={user.active ? undefined : "neutral"} />
            <View style={styles.names}>
              <ThemedText role="heading" variant="heading">
                {user.name}
              </ThemedText>
              <ThemedText variant="supporting" color="textSecondary">
                {user.email}
              </ThemedText>
            </View>
          </View>
          <GroupedList>
            <ListRow
              icon={IdCard}
              title={t("fields.roles")}
              subtitle={user.roles.map((role) => t(`common:role.${role}`)).join(", ")}
              onPress={editUser}
            />
            <ListRow
              icon={Factory}
              title={t("fields.plants")}
              subtitle={formatPlants(user)}
              onPress={editUser}
            />
            {user.roles.includes("assignee") ? (
              <ListRow
                icon={MapPin}
                title={t("fields.zones")}
                subtitle={formatZones(user)}
                onPress={() => setSheet("zones")}
              />
            ) : null}
            <ListRow
              icon={Network}
              title={t("fields.hod")}
              subtitle={user.hod?.name ?? t("notSet")}
              trailing={<InactiveLabel active={user.hod?.active ?? true} />}
              onPress={() => setSheet("hod")}
            />
            <ListRow
              icon={Phone}
              title={t("fields.phone")}
              subtitle={user.phone || t("notSet")}
              onPress={editUser}
            />
          </GroupedList>
          <GroupedList>
            {user.openHazardCount > 0 ? (
              <ListRow
                icon={ArrowRightLeft}
                iconVariant={user.active ? "info" : "danger"}
                title={t("reassign.title")}
                subtitle={t("reassign.openCount", { count: user.openHazardCount })}
                onPress={() => navigation.navigate("Reassign", { userId, shouldDeactivate: false })}
              />
            ) : null}
            <SwitchRow
              title={t("fields.active")}
              subtitle={t(user.active ? "user.activeHint" : "user.inactiveHint")}
              value={user.active}
              disabled={updateUser.isPending}
              onValueChange={(active) =>
                active ? updateUser.mutate({ active }) : void deactivateUser(user)
              }
            />
          </GroupedList>
          {user.openHazardCount === 0 ? (
            <DeleteButton kind="user" record={user} onDeleted={navigation.goBack} />
          ) : null}

          {sheet === "edit" ? <UserSheet user={user} onClose={closeSheet} /> : null}
          {sheet === "zones" ? <UserZonesSheet user={user} onClose={closeSheet} /> : null}
          {sheet === "hod" ? <HodSheet user={user} onClose={closeSheet} /> : null}
        </>
      )}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.xs },
  names: { flex: 1 },
});
