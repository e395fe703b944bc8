import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { FullScreenPhoto } from "@/components/hazard-detail/FullScreenPhoto";
import { IconButton, ThemedText } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";
import { colors, radii, spacing } from "@/theme";

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<"PhotoViewer">) {
  const { photoIds, photoKinds, index: initialIndex } = route.params;
  const { t } = useTranslation("hazards");
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  function describePhoto(photoIndex: number): string {
    const kind = photoKinds?.[photoIndex];
    const position = t("photos.position", { number: photoIndex + 1, total: photoIds.length });
    return kind ? `${t(`photos.kind.${kind}`)} · ${position}` : position;
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photoIds}
        initialIndex={initialIndex}
        windowSize={3}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        keyExtractor={(photoId) => photoId}
        renderItem={(photoId, photoIndex) => (
          <FullScreenPhoto photoId={photoId} label={describePhoto(photoIndex)} />
        )}
        onIndexChange={setIndex}
      />
      <View style={[styles.bar, { top: insets.top + spacing.sm, left: spacing.gutter }]}>
        <IconButton
          icon={X}
          label={t("photos.close")}
          variant="inverse"
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={[styles.bar, styles.pager, { bottom: insets.bottom + spacing.lg }]}>
        <IconButton
          icon={ChevronLeft}
          label={t("photos.previous")}
          variant="inverse"
          disabled={index === 0}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
        />
        <ThemedText
          variant="control"
          color="textInverse"
          align="center"
          tabular
          aria-live="polite"
          style={styles.caption}
        >
          {describePhoto(index)}
        </ThemedText>
        <IconButton
          icon={ChevronRight}
          label={t("photos.next")}
          variant="inverse"
          disabled={index === photoIds.length - 1}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  bar: { position: "absolute", borderRadius: radii.pill, backgroundColor: colors.photoOverlay },
  pager: {
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    alignItems: "center",
  },
  caption: { flex: 1 },
});
