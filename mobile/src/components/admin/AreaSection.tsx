import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GroupedList, IconButton, LabeledButton, ListRow, ThemedText } from "@/components/ui";
import type { AdminArea } from "@/lib/admin/types";
import { spacing } from "@/theme";

import { InactiveLabel } from "./InactiveLabel";

interface AreaSectionProps {
  area: AdminArea;
  onEdit: () => void;
  onAddZone: () => void;
  onOpenZone: (zoneId: string) => void;
}

export function AreaSection({
  area,
  onEdit,
  onAddZone,
  onOpenZone,
}: AreaSectionProps): ReactElement {
  const { t } = useTranslation("admin");
  return (
    <View>
      <View style={styles.heading}>
        <ThemedText role="heading" variant="sectionTitle" style={styles.name}>
          {area.name}
        </ThemedText>
        <InactiveLabel active={area.active} />
        <IconButton
          icon={Pencil}
          label={t("area.editNamed", { name: area.name })}
          onPress={onEdit}
        />
      </View>
      <GroupedList>
        {area.zones.map((zone) => {
          const names = zone.inCharges.filter(({ active }) => active).map(({ name }) => name);
          const staffedVariant = names.length > 0 ? "accent" : "warning";
          return (
            <ListRow
              key={zone.id}
              icon={MapPin}
              iconVariant={zone.active ? staffedVariant : "neutral"}
              title={zone.name}
              subtitle={names.join(", ") || t("zone.noInCharge")}
              trailing={<InactiveLabel active={zone.active} />}
              onPress={() => onOpenZone(zone.id)}
            />
          );
        })}
        <LabeledButton
          variant="text"
          size="medium"
          icon={Plus}
          label={t("zone.add")}
          onPress={onAddZone}
        />
      </GroupedList>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
});
