import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import ImageIcon from "lucide-react-native/icons/image";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, StyleSheet, View } from "react-native";

import {
  FieldFrame,
  InlineBanner,
  SectionLabel,
  ThemedText,
  Touchable,
  useConfirm,
} from "@/components/ui";
import { usePhotoPicker } from "@/hooks/use-photo-picker";
import { colors, radii, sizes, spacing } from "@/theme";

import { MarkupEditor } from "./markup/MarkupEditor";
import { PhotoTile } from "./PhotoTile";

const COLUMN_COUNT = 3;

interface PhotoFieldProps {
  label: string;
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  maxCount: number;
  /** Identifies this field across launches, so that it alone receives a photo that Android kept. */
  recoveryKey: string;
  showLabel?: boolean;
  error?: string;
  /** Awaited before a picker opens: Android may kill the app while it is in the background. */
  onBeforePick?: () => Promise<void>;
}

export function PhotoField({
  label,
  photoIds,
  onChange,
  maxCount,
  recoveryKey,
  showLabel,
  error,
  onBeforePick,
}: PhotoFieldProps) {
  const { t } = useTranslation("report");
  const confirm = useConfirm();
  const [markupPhotoId, setMarkupPhotoId] = useState<string | null>(null);

  // Several photos can be attached between two renders.
  const latestPhotoIds = useRef(photoIds);
  useEffect(() => {
    latestPhotoIds.current = photoIds;
  }, [photoIds]);

  function updatePhotoIds(update: (currentIds: string[]) => string[]) {
    latestPhotoIds.current = update(latestPhotoIds.current);
    onChange(latestPhotoIds.current);
  }

  const remainingCount = maxCount - photoIds.length;
  // With one cell left in the row, the two buttons share it.
  const isCompact = photoIds.length % COLUMN_COUNT === COLUMN_COUNT - 1;
  const { pickPhotos, isAttaching, hasFailed, deniedOrigin } = usePhotoPicker({
    remainingCount,
    recoveryKey,
    onBeforePick,
    onAttach: (photoId) => updatePhotoIds((ids) => [...ids, photoId]),
  });

  async function removePhoto(photoId: string) {
    const isConfirmed = await confirm({
      title: t("photos.removeTitle"),
      confirmLabel: t("photos.removeConfirm"),
      destructive: true,
    });
    if (isConfirmed) updatePhotoIds((ids) => ids.filter((id) => id !== photoId));
  }

  function replaceMarkupPhoto(markedPhotoId: string) {
    updatePhotoIds((ids) => ids.map((id) => (id === markupPhotoId ? markedPhotoId : id)));
    setMarkupPhotoId(null);
  }

  return (
    <View role="group" aria-label={label} style={styles.field}>
      {showLabel ? <SectionLabel label={label} /> : null}
      <FieldFrame label={label} labelHidden error={hasFailed ? t("photos.failed") : error}>
        <View style={styles.grid}>
          {photoIds.map((photoId, index) => (
            <View key={photoId} style={styles.cell}>
              <PhotoTile
                photoId={photoId}
                position={index + 1}
                onMarkUp={() => setMarkupPhotoId(photoId)}
                onRemove={() => void removePhoto(photoId)}
              />
            </View>
          ))}
          {isAttaching ? (
            <View style={styles.cell}>
              <View style={styles.addTile}>
                <ActivityIndicator aria-label={t("photos.attaching")} color={colors.primary700} />
              </View>
            </View>
          ) : null}
          {remainingCount > 0 && !isAttaching ? (
            <View style={[styles.cell, isCompact ? styles.compactAddCell : styles.addCell]}>
              <AddPhotoTile
                icon={Camera}
                isCompact={isCompact}
                label={t("photos.camera")}
                onPress={() => pickPhotos("camera")}
              />

              <AddPhotoTile
                icon={ImageIcon}
                isCompact={isCompact}
                label={t("photos.gallery")}
                onPress={() => pickPhotos("gallery")}
              />
            </View>
          ) : null}
        </View>
      </FieldFrame>
      {deniedOrigin ? (
        <InlineBanner
          variant="warning"
          icon={CameraOff}
          message={t(`photos.denied.${deniedOrigin}`)}
          action={{ label: t("openSettings"), onPress: () => void Linking.openSettings() }}
        />
      ) : null}
      {markupPhotoId ? (
        <MarkupEditor
          photoId={markupPhotoId}
          onSave={replaceMarkupPhoto}
          onClose={() => setMarkupPhotoId(null)}
        />
      ) : null}
    </View>
  );
}

interface AddPhotoTileProps {
  icon: LucideIcon;
  label: string;
  isCompact: boolean;
  onPress: () => void;
}

function AddPhotoTile({ icon: Icon, label, isCompact, onPress }: AddPhotoTileProps) {
  return (
    <Touchable onPress={onPress} style={[styles.addTile, isCompact && styles.compactAddTile]}>
      <Icon size={isCompact ? sizes.iconMedium : sizes.iconLarge} color={colors.primary700} />
      <ThemedText variant="label" color="primary700" align="center">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", minHeight: 104, padding: spacing.xs },
  addCell: { width: "66.66%", flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  compactAddCell: { gap: spacing.sm },
  compactAddTile: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
  },
  addTile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primary300,
  },
});
