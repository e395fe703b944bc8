import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageOff from "lucide-react-native/icons/image-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { HazardPhoto } from "@/components/hazards/HazardPhoto";
import { ThemedText, Touchable } from "@/components/ui";
import { useOpenPhoto } from "@/hooks/use-open-photo";
import { usePhotoUploads, useRetryPhoto } from "@/hooks/use-photo-uploads";
import type { LocalHazard } from "@/lib/hazards/types";
import { getAllEvidence, type EvidenceItem } from "@/lib/resolving/evidence";
import { colors, radii, sizes, spacing } from "@/theme";

import { PhotoTag } from "./PhotoTag";

interface EvidencePhotoProps {
  hazard: LocalHazard;
  photo: EvidenceItem;
  size: "thumbnail" | "full";
  style: StyleProp<ViewStyle>;
}

/** A photo of a hazard with its upload state. Pressing it opens the viewer, or retries a failed upload. */
export function EvidencePhoto({ hazard, photo, size, style }: EvidencePhotoProps) {
  const { t } = useTranslation("hazards");
  const openPhoto = useOpenPhoto(hazard);
  const retryPhoto = useRetryPhoto();
  const { data: uploads } = usePhotoUploads(hazard.id);

  const uploadState = uploads?.find(({ id }) => id === photo.id)?.state;
  const isOnServer = hazard.photos.some(({ id, uploaded }) => id === photo.id && uploaded);
  const isAwaitedFromOtherPhone = uploads !== undefined && uploadState === undefined && !isOnServer;
  const frameStyle = [styles.frame, size === "full" && styles.largeFrame, style];

  if (uploadState === "missing" || isAwaitedFromOtherPhone) {
    const Icon = isAwaitedFromOtherPhone ? CloudUpload : ImageOff;
    return (
      <View style={[frameStyle, styles.centered]}>
        <Icon color={colors.textMuted} />
        <ThemedText variant="metadata" color="textSecondary" align="center">
          {t(isAwaitedFromOtherPhone ? "photos.notReceived" : "photos.missing")}
        </ThemedText>
      </View>
    );
  }

  const image = <HazardPhoto photoId={photo.id} size={size} style={styles.image} />;
  if (uploadState === "failed") {
    return (
      <Touchable
        aria-label={t("photos.retryLabel")}
        onPress={() => retryPhoto.mutate(photo.id)}
        style={frameStyle}
      >
        {image}
        <View style={[styles.retryOverlay, styles.centered]}>
          <RotateCw size={sizes.iconLarge} color={colors.textInverse} />
          <ThemedText variant="control" color="textInverse">
            {t("photos.retry")}
          </ThemedText>
        </View>
      </Touchable>
    );
  }

  const number = getAllEvidence(hazard).findIndex(({ id }) => id === photo.id) + 1;
  return (
    <Touchable
      aria-label={t(`photos.open.${photo.kind}`, { number })}
      onPress={() => openPhoto(photo.id)}
      style={frameStyle}
    >
      {image}
      <View style={[styles.tags, size === "full" && styles.largeTags]}>
        {photo.kind === "hazard" ? <View /> : <PhotoTag label={t(`photos.kind.${photo.kind}`)} />}
        {uploadState === "waiting" ? (
          <PhotoTag icon={CloudOff} label={t("photos.waiting")} />
        ) : null}
        {uploadState === "queued" ? (
          <PhotoTag icon={CloudUpload} label={t("photos.uploading")} />
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.input, backgroundColor: colors.controlTrack },
  largeFrame: { borderRadius: radii.card },
  centered: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
  },
  image: { position: "absolute", inset: 0, borderRadius: 0 },
  retryOverlay: { flex: 1, backgroundColor: colors.photoOverlay },
  tags: { flex: 1, justifyContent: "space-between", padding: spacing.xs },
  largeTags: { padding: spacing.sm + 2 },
});
