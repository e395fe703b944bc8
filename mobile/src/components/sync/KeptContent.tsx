import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ExpandableText } from "@/components/hazards/ExpandableText";
import { HazardPhoto } from "@/components/hazards/HazardPhoto";
import { radii, spacing } from "@/theme";

/** Text and photos that exist only on this phone. */
export function KeptContent({ text, photoIds }: { text: string; photoIds: string[] }) {
  const { t } = useTranslation("sync");

  return (
    <>
      {text ? <ExpandableText text={text} /> : null}
      {photoIds.length > 0 ? (
        <View style={styles.photos}>
          {photoIds.map((photoId, index) => (
            <HazardPhoto
              key={photoId}
              photoId={photoId}
              size="thumbnail"
              label={t("failed.photo", { position: index + 1 })}
              style={styles.photo}
            />
          ))}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
  photo: { width: 56, height: 56, borderRadius: radii.input },
});
