import Factory from "lucide-react-native/icons/factory";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { InactiveLabel } from "@/components/admin/InactiveLabel";
import { PlantSheet } from "@/components/admin/PlantSheet";
import { PLANT_ICONS } from "@/components/profile/plant-icons";
import { EmptyListMessage, GroupedList, IconButton, LabeledButton, ListRow } from "@/components/ui";
import { useAdminPlants } from "@/hooks/use-admin-queries";
import type { AdminScreenProps } from "@/navigation/admin-routes";

export function LocationsScreen({ navigation }: AdminScreenProps<"Locations">): ReactElement {
  const { t } = useTranslation(["admin", "common"]);
  const query = useAdminPlants();
  const [isAdding, setIsAdding] = useState(false);
  const openImport = () => navigation.navigate("Import", { kind: "locations" });
  const openPlant = (plantId: string) => navigation.navigate("Plant", { plantId });

  return (
    <>
      <AdminScreen
        title={t("locations.title")}
        query={query}
        headerButton={<IconButton icon={FileUp} label={t("import.title")} onPress={openImport} />}
        footer={
          <LabeledButton icon={Plus} label={t("plant.add")} onPress={() => setIsAdding(true)} />
        }
      >
        {(plants) =>
          plants.length === 0 ? (
            <EmptyListMessage
              icon={Factory}
              title={t("findings.no_plants.title")}
              message={t("findings.no_plants.hint")}
              action={{ label: t("locations.import"), onPress: openImport }}
            />
          ) : (
            <GroupedList title={t("fields.plants")}>
              {plants.map((plant) => (
                <ListRow
                  key={plant.id}
                  icon={PLANT_ICONS[plant.type]}
                  iconVariant={plant.active ? "accent" : "neutral"}
                  title={plant.name}
                  subtitle={`${t(`common:plantType.${plant.type}`)} · ${t("zoneCount", { count: plant.zoneCount })}`}
                  trailing={<InactiveLabel active={plant.active} />}
                  onPress={() => openPlant(plant.id)}
                />
              ))}
            </GroupedList>
          )
        }
      </AdminScreen>
      {isAdding ? (
        <PlantSheet onClose={() => setIsAdding(false)} onSaved={({ id }) => openPlant(id)} />
      ) : null}
    </>
  );
}
