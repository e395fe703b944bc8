import PenLine from "lucide-react-native/icons/pen-line";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HazardPhoto } from "@/components/hazards/HazardPhoto";
import { Touchable } from "@/components/ui";
import { colors, radii, sizes, spacing } from "@/theme";

interface PhotoTileProps {
  photoId: string;
  /** One-based, for screen readers. */
  position: number;
  onMarkUp: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photoId, position, onMarkUp, onRemove }: PhotoTileProps) {
  const { t } = useTranslation("report");

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={t("photos.markUp", { position })}
        onPress={onMarkUp}
        style={styles.photoButton}
      >
        <HazardPhoto photoId={photoId} size="thumbnail" style={StyleSheet.absoluteFill} />
        <View style={styles.badge}>
          <PenLine size={sizes.iconSmall} color={colors.textInverse} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t("photos.remove", { position })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.badge}>
          <X size={sizes.iconSmall} color={colors.textInverse} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.button, overflow: "hidden" },
  photoButton: { flex: 1, justifyContent: "flex-end" },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
  },
  badge: {
    width: 26,
    height: 26,
    margin: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
  },
});
