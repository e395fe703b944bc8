import { StyleSheet, View } from "react-native";

import type { LocalHazard } from "@/lib/hazards/types";
import type { EvidenceItem } from "@/lib/resolving/evidence";
import { spacing } from "@/theme";

import { EvidencePhoto } from "./EvidencePhoto";

export function EvidenceThumbnails({
  hazard,
  photos,
}: {
  hazard: LocalHazard;
  photos: readonly EvidenceItem[];
}) {
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <EvidencePhoto
          key={photo.id}
          hazard={hazard}
          photo={photo}
          size="thumbnail"
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  photo: { width: 104, height: 80 },
});
