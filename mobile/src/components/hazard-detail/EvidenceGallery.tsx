import { StyleSheet, View } from "react-native";

import type { LocalHazard } from "@/lib/hazards/types";
import { getFeaturedEvidence, getUnfeaturedReportEvidence } from "@/lib/resolving/evidence";
import { spacing } from "@/theme";

import { EvidencePhoto } from "./EvidencePhoto";
import { EvidenceThumbnails } from "./EvidenceThumbnails";

export function EvidenceGallery({ hazard }: { hazard: LocalHazard }) {
  const featuredPhotos = getFeaturedEvidence(hazard);
  return (
    <View style={styles.gallery}>
      <View style={[styles.featured, featuredPhotos.length > 1 && styles.pair]}>
        {featuredPhotos.map((photo) => (
          <EvidencePhoto
            key={photo.id}
            hazard={hazard}
            photo={photo}
            size="full"
            style={styles.photo}
          />
        ))}
      </View>
      <EvidenceThumbnails hazard={hazard} photos={getUnfeaturedReportEvidence(hazard)} />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: spacing.sm },
  featured: { flexDirection: "row", gap: spacing.sm, width: "100%", aspectRatio: 1.7 },
  pair: { aspectRatio: 2 },
  photo: { flex: 1 },
});
