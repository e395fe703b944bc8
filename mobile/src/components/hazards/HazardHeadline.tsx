import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "@/components/ui";
import type { LocalHazard } from "@/lib/hazards/types";
import { spacing } from "@/theme";

import { HazardPhoto } from "./HazardPhoto";

/** Identifies a hazard on another screen: its photo, number, zone and first words. */
export function HazardHeadline({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  const [photoId] = hazard.photoIds;

  return (
    <View style={styles.row}>
      {photoId ? <HazardPhoto photoId={photoId} size="thumbnail" style={styles.photo} /> : null}
      <View style={styles.text}>
        <ThemedText variant="metadata" color="textMuted" numberOfLines={1}>
          {hazard.refNo ?? t("notNumbered")} · {hazard.zoneName}
        </ThemedText>
        <ThemedText variant="rowTitle" numberOfLines={2}>
          {hazard.description}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: 56, height: 56 },
  text: { flex: 1 },
});
