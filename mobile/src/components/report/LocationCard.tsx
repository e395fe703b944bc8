import MapPin from "lucide-react-native/icons/map-pin";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconContainer, SurfaceCard, ThemedText, Touchable } from "@/components/ui";
import { useReference } from "@/hooks/use-reference";
import { findLocation } from "@/lib/report/zones";
import { sizes, spacing } from "@/theme";

import { AlreadyReportedRow } from "./AlreadyReportedRow";
import { LocationPicker } from "./LocationPicker";

interface LocationCardProps {
  zoneId: string | null;
  onChange: (zoneId: string | null) => void;
  error?: string;
}

/** Shows the pickers until a zone is known, then the zone and its open hazards. */
export const LocationCard = memo(function LocationCard({
  zoneId,
  onChange,
  error,
}: LocationCardProps) {
  const { t } = useTranslation("report");
  const { data: reference } = useReference();
  const [isEditing, setIsEditing] = useState(false);
  const location = reference ? findLocation(reference, zoneId) : null;

  function selectZone(nextZoneId: string | null) {
    setIsEditing(nextZoneId === null);
    onChange(nextZoneId);
  }

  if (!location || isEditing) {
    return (
      <SurfaceCard>
        <ThemedText variant="sectionTitle">{t("location.title")}</ThemedText>
        <LocationPicker zoneId={location?.zone.id ?? null} onChange={selectZone} error={error} />
      </SurfaceCard>
    );
  }

  return (
    <SurfaceCard padded={false}>
      <View style={styles.summary}>
        <IconContainer icon={MapPin} />
        <View style={styles.names}>
          <ThemedText variant="rowTitle">{location.zone.name}</ThemedText>
          <ThemedText variant="supporting" color="textSecondary">
            {location.plant.name} · {location.area.name}
          </ThemedText>
        </View>
        <Touchable
          aria-label={t("location.changeLabel")}
          onPress={() => setIsEditing(true)}
          style={styles.change}
        >
          <ThemedText variant="control" color="primary700">
            {t("location.change")}
          </ThemedText>
        </Touchable>
      </View>
      <AlreadyReportedRow zone={location.zone} />
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1 },
  change: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
