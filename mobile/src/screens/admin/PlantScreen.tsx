import { FlashList } from "@shopify/flash-list";
import Globe from "lucide-react-native/icons/globe";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Printer from "lucide-react-native/icons/printer";
import Siren from "lucide-react-native/icons/siren";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AreaSection } from "@/components/admin/AreaSection";
import { LocationSheet } from "@/components/admin/LocationSheet";
import { PlantSheet } from "@/components/admin/PlantSheet";
import { PrintSheet } from "@/components/admin/PrintSheet";
import { QueryContent } from "@/components/admin/QueryContent";
import {
  EmptyListMessage,
  GroupedList,
  IconButton,
  InlineBanner,
  LabeledButton,
  ListRow,
  ScreenHeader,
  ScreenLayout,
} from "@/components/ui";
import { useAdminPlant } from "@/hooks/use-admin-queries";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { formatTimeZoneName } from "@/lib/admin/time-zones";
import type { AdminArea } from "@/lib/admin/types";
import type { AdminScreenProps } from "@/navigation/admin-routes";
import { spacing } from "@/theme";

type OpenSheet =
  | { name: "plant" }
  | { name: "print" }
  | { name: "area"; area?: AdminArea }
  | { name: "zone"; area: AdminArea };

export function PlantScreen({ navigation, route }: AdminScreenProps<"Plant">): ReactElement {
  const { plantId } = route.params;
  const { t } = useTranslation("admin");
  const query = useAdminPlant(plantId);
  const refreshProps = usePullToRefresh(query.refetch);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const editPlant = () => setSheet({ name: "plant" });
  const plant = query.data;

  const summary = (
    <QueryContent query={query}>
      {({ active, timeZone, emergencyPhone, zoneCount }) => (
        <>
          {active ? null : (
            <InlineBanner
              variant="neutral"
              title={t("inactive")}
              message={t("location.activeHint")}
            />
          )}
          <GroupedList>
            <ListRow
              icon={Globe}
              iconVariant="info"
              title={t("fields.timeZone")}
              subtitle={formatTimeZoneName(timeZone)}
              onPress={editPlant}
            />
            <ListRow
              icon={Siren}
              iconVariant="danger"
              title={t("fields.emergencyPhone")}
              subtitle={emergencyPhone || t("notSet")}
              onPress={editPlant}
            />
            <ListRow
              icon={Users}
              title={t("users.title")}
              subtitle={t("plant.usersHint")}
              onPress={() => navigation.push("Users", { plantId })}
            />
            {zoneCount > 0 ? (
              <ListRow
                icon={Printer}
                title={t("print.plantTitle")}
                subtitle={t("zoneCount", { count: zoneCount })}
                onPress={() => setSheet({ name: "print" })}
              />
            ) : null}
          </GroupedList>
        </>
      )}
    </QueryContent>
  );

  return (
    <ScreenLayout
      scrollable={false}
      header={
        <ScreenHeader
          title={plant?.name ?? t("targetTypes.plant")}
          trailing={
            plant ? <IconButton icon={Pencil} label={t("plant.edit")} onPress={editPlant} /> : null
          }
        />
      }
      footer={
        plant ? (
          <LabeledButton
            icon={Plus}
            label={t("area.add")}
            onPress={() => setSheet({ name: "area" })}
          />
        ) : null
      }
    >
      <FlashList
        data={plant?.areas}
        keyExtractor={(area) => area.id}
        renderItem={({ item: area }) => (
          <AreaSection
            area={area}
            onEdit={() => setSheet({ name: "area", area })}
            onAddZone={() => setSheet({ name: "zone", area })}
            onOpenZone={(zoneId) => navigation.navigate("Zone", { zoneId })}
          />
        )}
        ListHeaderComponent={summary}
        ListHeaderComponentStyle={styles.summary}
        ListEmptyComponent={
          plant ? <EmptyListMessage icon={LayoutGrid} message={t("plant.noAreas")} /> : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
      {plant && sheet?.name === "plant" ? (
        <PlantSheet plant={plant} onClose={closeSheet} onDeleted={navigation.goBack} />
      ) : null}
      {plant && sheet?.name === "print" ? (
        <PrintSheet
          target={{ kind: "plant", id: plantId }}
          name={plant.name}
          onClose={closeSheet}
        />
      ) : null}
      {plant && sheet?.name === "area" ? (
        <LocationSheet kind="area" parent={plant} location={sheet.area} onClose={closeSheet} />
      ) : null}
      {sheet?.name === "zone" ? (
        <LocationSheet kind="zone" parent={sheet.area} onClose={closeSheet} />
      ) : null}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  summary: { gap: spacing.md, paddingVertical: spacing.xs },
});
