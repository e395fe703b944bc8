import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, ListRow } from "@/components/ui";
import { useReference } from "@/hooks/use-reference";
import type { CurrentUser } from "@/lib/api/types";

import { PLANT_ICONS } from "./plant-icons";

export function PlantList({ user }: { user: CurrentUser }): ReactElement | null {
  const { t } = useTranslation(["profile", "common"]);
  const { data: reference } = useReference();
  if (!reference) {
    return null;
  }

  const plants = reference.plants.filter((plant) => user.plantIds.includes(plant.id));
  const ownZones = reference.zones.filter(
    (zone) => zone.active && zone.inChargeUserIds.includes(user.id),
  );

  return (
    <GroupedList title={t("work.title")}>
      {plants.map((plant) => {
        const zoneCount = ownZones.filter((zone) => zone.plantId === plant.id).length;
        return (
          <ListRow
            key={plant.id}
            icon={PLANT_ICONS[plant.type]}
            iconVariant="neutral"
            title={plant.name}
            subtitle={
              zoneCount > 0
                ? t("work.zones", { count: zoneCount })
                : t(`common:plantType.${plant.type}`)
            }
          />
        );
      })}
      {plants.length === 0 ? (
        <ListRow
          icon={MapPinOff}
          iconVariant="warning"
          title={t("work.noPlant")}
          subtitle={t(user.roles.includes("admin") ? "work.noPlantAdminHint" : "work.noPlantHint")}
        />
      ) : null}
    </GroupedList>
  );
}
