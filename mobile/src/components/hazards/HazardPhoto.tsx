import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { usePhotoSource } from "@/hooks/use-photo-source";
import { colors, radii } from "@/theme";

interface HazardPhotoProps {
  photoId: string;
  size: "thumbnail" | "full";
  /** Omit when the surrounding control already has a label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function HazardPhoto({ photoId, size, label, style }: HazardPhotoProps) {
  const source = usePhotoSource(photoId, size);
  // A list has usually cached the thumbnail, so it stands in while loading and offline.
  const thumbnail = usePhotoSource(photoId, "thumbnail");
  const displayedSource = source.data ?? thumbnail.data;

  return (
    <View style={[styles.frame, style]} testID={source.isFetching ? "loading-photo" : undefined}>
      {displayedSource ? (
        <Image
          source={displayedSource}
          recyclingKey={photoId}
          contentFit="cover"
          accessible={label !== undefined}
          accessibilityLabel={label ?? ""}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!displayedSource && source.isError ? <ImageOff color={colors.textMuted} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.input,
    backgroundColor: colors.controlTrack,
  },
});
