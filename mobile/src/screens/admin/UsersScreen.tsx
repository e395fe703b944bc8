import Plus from "lucide-react-native/icons/plus";
import UserSearch from "lucide-react-native/icons/user-search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InactiveLabel } from "@/components/admin/InactiveLabel";
import { SEARCH_DELAY_MS } from "@/components/admin/OptionSearch";
import { PagedList } from "@/components/admin/PagedList";
import { UserSheet } from "@/components/admin/UserSheet";
import {
  Avatar,
  ButtonRow,
  ChipRow,
  EmptyListMessage,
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
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { ROLES } from "@/lib/admin/schemas";
import type { AdminUserSummary } from "@/lib/admin/types";
import type { Role } from "@/lib/api/types";
import type { AdminScreenProps } from "@/navigation/admin-routes";
import { spacing } from "@/theme";

export function UsersScreen({ navigation, route }: AdminScreenProps<"Users">): ReactElement {
  const plantId = route.params?.plantId;
  const { t } = useTranslation(["admin", "common"]);
  const [searchText, setSearchText] = useState("");
  const [role, setRole] = useState<Role>();
  const [isInactiveOnly, setIsInactiveOnly] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useAdminUsers({
    search,
    role,
    plantId,
    active: isInactiveOnly ? false : undefined,
  });
  const plants = useAdminPlants().data ?? [];
  const plant = plants.find(({ id }) => id === plantId);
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
      header={<ScreenHeader title={t("users.title")} />}
      footer={
        <ButtonRow>
          <LabeledButton
            variant="secondary"
            label={t("import.title")}
            onPress={() => navigation.navigate("Import", { kind: "users" })}
          />
          <LabeledButton icon={Plus} label={t("user.add")} onPress={() => setIsAdding(true)} />
        </ButtonRow>
      }
    >
      <View style={styles.filters}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("users.search")}
        />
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
          defaultPlantId={plants.length === 1 ? plants[0]?.id : plantId}
          onClose={() => setIsAdding(false)}
          onSaved={(user) => openUser(user.id)}
        />
      ) : null}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
