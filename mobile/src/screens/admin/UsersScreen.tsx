import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import UserSearch from "lucide-react-native/icons/user-search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InactiveLabel } from "@/components/admin/InactiveLabel";
import { PagedList } from "@/components/admin/PagedList";
import { UserSheet } from "@/components/admin/UserSheet";
import {
  Avatar,
  ChipRow,
  EmptyListMessage,
  IconButton,
  LabeledButton,
  ListRow,
  ScreenHeader,
  ScreenLayout,
  SearchField,
  SelectableChip,
  SurfaceCard,
  ThemedText,
} from "@/components/ui";
import { useAdminPlants, useAdminUsers } from "@/hooks/use-admin-queries";
import { useSearchText } from "@/hooks/use-search-text";
import { ROLES } from "@/lib/admin/schemas";
import type { AdminUserSummary } from "@/lib/admin/types";
import type { Role } from "@/lib/api/types";
import type { AdminScreenProps } from "@/navigation/admin-routes";
import { spacing } from "@/theme";

export function UsersScreen({ navigation, route }: AdminScreenProps<"Users">): ReactElement {
  const plantId = route.params?.plantId;
  const { t } = useTranslation(["admin", "common"]);
  const [role, setRole] = useState<Role>();
  const [isInactiveOnly, setIsInactiveOnly] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const { search, fieldProps } = useSearchText();
  const query = useAdminUsers({
    search,
    role,
    plantId,
    active: isInactiveOnly ? false : undefined,
  });
  const plants = useAdminPlants().data ?? [];
  const plant = plants.find(({ id }) => id === plantId);
  const defaultPlant = plants.length === 1 ? plants[0] : plant;
  const totalCount = query.data?.pages[0]?.totalCount;
  const openUser = (userId: string) => navigation.navigate("User", { userId });

  function renderUser(user: AdminUserSummary): ReactElement {
    const roleNames = user.roles.map((name) => t(`common:role.${name}`)).join(", ");
    return (
      <SurfaceCard padded={false}>
        <ListRow
          leading={<Avatar name={user.name} variant={user.active ? undefined : "neutral"} />}
          title={user.name}
          subtitle={`${user.email}\n${roleNames}`}
          trailing={<InactiveLabel active={user.active} />}
          onPress={() => openUser(user.id)}
        />
      </SurfaceCard>
    );
  }

  return (
    <ScreenLayout
      scrollable={false}
      header={
        <ScreenHeader
          title={t("users.title")}
          trailing={
            <IconButton
              icon={FileUp}
              label={t("import.title")}
              onPress={() => navigation.navigate("Import", { kind: "users" })}
            />
          }
        />
      }
      footer={<LabeledButton icon={Plus} label={t("user.add")} onPress={() => setIsAdding(true)} />}
    >
      <View style={styles.filters}>
        <SearchField {...fieldProps} placeholder={t("users.search")} />
        <ChipRow scrollable>
          {plant ? (
            <SelectableChip
              selected
              role="checkbox"
              icon={X}
              label={plant.name}
              onPress={() => navigation.setParams({ plantId: undefined })}
            />
          ) : null}
          {ROLES.map((name) => (
            <SelectableChip
              key={name}
              role="checkbox"
              label={t(`common:role.${name}`)}
              selected={role === name}
              onPress={() => setRole(role === name ? undefined : name)}
            />
          ))}
          <SelectableChip
            role="checkbox"
            label={t("inactive")}
            selected={isInactiveOnly}
            onPress={() => setIsInactiveOnly(!isInactiveOnly)}
          />
        </ChipRow>
        {totalCount ? (
          <ThemedText variant="metadata" color="textMuted" tabular>
            {t("users.count", { count: totalCount })}
          </ThemedText>
        ) : null}
      </View>
      <PagedList
        query={query}
        renderItem={renderUser}
        emptyMessage={<EmptyListMessage icon={UserSearch} message={t("users.empty")} />}
      />
      {isAdding ? (
        <UserSheet
          defaults={{ plantIds: defaultPlant ? [defaultPlant.id] : [] }}
          onClose={() => setIsAdding(false)}
          onSaved={(user) => {
            // Only an assignee has more to set up: zones and a head of department.
            if (user.roles.includes("assignee")) openUser(user.id);
          }}
        />
      ) : null}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
