import Building from "lucide-react-native/icons/building";
import Factory from "lucide-react-native/icons/factory";
import Plus from "lucide-react-native/icons/plus";
import Tractor from "lucide-react-native/icons/tractor";
import Wheat from "lucide-react-native/icons/wheat";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { InactiveLabel } from "@/components/admin/InactiveLabel";
import { PlantSheet } from "@/components/admin/PlantSheet";
import { ButtonRow, EmptyListMessage, GroupedList, LabeledButton, ListRow } from "@/components/ui";
import { useAdminPlants } from "@/hooks/use-admin-queries";
import type { AdminScreenProps } from "@/navigation/admin-routes";

const PLANT_ICONS = { plant: Factory, processing: Wheat, farm: Tractor, office: Building };

export function LocationsScreen({ navigation }: AdminScreenProps<"Locations">): ReactElement {
  const { t } = useTranslation(["admin", "common"]);
  const query = useAdminPlants();
  const [isAdding, setIsAdding] = useState(false);
  const openPlant = (plantId: string) => navigation.navigate("Plant", { plantId });

  return (
    <>
      <AdminScreen
        title={t("locations.title")}
        query={query}
        footer={
          <ButtonRow>
            <LabeledButton
              variant="secondary"
              label={t("import.title")}
              onPress={() => navigation.navigate("Import", { kind: "locations" })}
            />
            <LabeledButton icon={Plus} label={t("plant.add")} onPress={() => setIsAdding(true)} />
          </ButtonRow>
        }
      >
        {(plants) =>
          plants.length === 0 ? (
            <EmptyListMessage
              icon={Factory}
              title={t("findings.no_plants.title")}
              message={t("findings.no_plants.hint")}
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
      {isAdding ? <PlantSheet onClose={() => setIsAdding(false)} onSaved={openPlant} /> : null}
    </>
  );
}
