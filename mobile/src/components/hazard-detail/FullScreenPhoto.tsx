import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { ThemedText } from "@/components/ui";
import { usePhotoSource } from "@/hooks/use-photo-source";
import { colors, sizes, spacing } from "@/theme";

export function FullScreenPhoto({ photoId, label }: { photoId: string; label: string }) {
  const { t } = useTranslation("hazards");
  const windowSize = useWindowDimensions();
  const source = usePhotoSource(photoId, "full");
  // The gallery limits panning to its child's box, so the box must match the picture.
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);

  if (source.data) {
    return (
      <Image
        source={source.data}
        contentFit="contain"
        allowDownscaling={false}
        accessible
        accessibilityLabel={label}
        onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
        style={fitContainer(aspectRatio, windowSize)}
      />
    );
  }
  return (
    <View style={[styles.placeholder, { width: windowSize.width }]}>
      {source.isError ? (
        <>
          <ImageOff size={sizes.iconLarge} color={colors.textInverseSecondary} />
          <ThemedText color="textInverseSecondary" align="center">
            {t("photos.unavailable")}
          </ThemedText>
        </>
      ) : (
        <ActivityIndicator aria-label={label} color={colors.textInverse} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", gap: spacing.sm, padding: spacing.xxl },
});
