import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HazardPhoto } from "@/components/hazards/HazardPhoto";
import { IconButton, LabeledButton, SurfaceCard, ThemedText, useConfirm } from "@/components/ui";
import { useHazard } from "@/hooks/use-hazard";
import { useDiscardPhoto, useRetryPhoto } from "@/hooks/use-photo-uploads";
import type { PhotoUpload } from "@/lib/hazards/types";
import { radii, spacing } from "@/theme";

export function PhotoUploadRow({ upload }: { upload: PhotoUpload }) {
  const { t } = useTranslation("sync");
  const confirm = useConfirm();
  const retryPhoto = useRetryPhoto();
  const discardPhoto = useDiscardPhoto();
  const { data: hazard } = useHazard(upload.hazardId);
  const hasFailed = upload.state === "failed" || upload.state === "missing";
  const state = upload.state === "queued" && upload.attemptCount > 0 ? "retrying" : upload.state;

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t("photos.discardTitle"),
      message: t("photos.discardMessage"),
      confirmLabel: t("resolutions.discard"),
      destructive: true,
    });
    if (isConfirmed) discardPhoto.mutate(upload.id);
  }

  return (
    <SurfaceCard>
      <View style={styles.row}>
        <HazardPhoto photoId={upload.id} size="thumbnail" style={styles.photo} />
        <View style={styles.text}>
          <ThemedText variant="rowTitle">
            {[t(`photos.kinds.${upload.kind}`), hazard?.refNo].filter(Boolean).join(" · ")}
          </ThemedText>
          <ThemedText variant="supporting" color={hasFailed ? "danger" : "textSecondary"}>
            {t(`photos.states.${state}`)}
          </ThemedText>
        </View>
        {hasFailed ? (
          <IconButton
            icon={Trash2}
            label={t("photos.discard")}
            onPress={() => void confirmDiscard()}
          />
        ) : null}
      </View>
      {upload.state === "failed" ? (
        <LabeledButton
          variant="tinted"
          size="medium"
          label={t("photos.retry")}
          onPress={() => retryPhoto.mutate(upload.id)}
        />
      ) : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  photo: { width: 48, height: 48, borderRadius: radii.input },
});
