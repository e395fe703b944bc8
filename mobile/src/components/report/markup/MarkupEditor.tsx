import { useMutation } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import Circle from "lucide-react-native/icons/circle";
import MoveUpRight from "lucide-react-native/icons/move-up-right";
import PenLine from "lucide-react-native/icons/pen-line";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { captureRef } from "react-native-view-shot";

import { IconButton, InlineBanner, LabeledButton, ThemedText } from "@/components/ui";
import { useAttachPhoto } from "@/hooks/use-attach-photo";
import { usePhotoSource } from "@/hooks/use-photo-source";
import type { Mark, MarkupTool, Size } from "@/lib/report/markup";
import { centeredColumn, colors, spacing } from "@/theme";

import { ChoiceTile } from "../ChoiceTile";
import { MarkupCanvas } from "./MarkupCanvas";

const TOOLS = [
  { name: "circle", Icon: Circle },
  { name: "arrow", Icon: MoveUpRight },
  { name: "freehand", Icon: PenLine },
] as const;

interface MarkupEditorProps {
  photoId: string;
  /** Receives the id of a new photo with the marks drawn into its pixels. */
  onSave: (markedPhotoId: string) => void;
  onClose: () => void;
}

export function MarkupEditor({ photoId, onSave, onClose }: MarkupEditorProps) {
  const { t } = useTranslation("report");
  const insets = useSafeAreaInsets();
  const source = usePhotoSource(photoId, "full");
  const attachPhoto = useAttachPhoto();
  const canvasRef = useRef<View>(null);
  const [tool, setTool] = useState<MarkupTool>("circle");
  const [bounds, setBounds] = useState<Size | null>(null);
  const [marks, setMarks] = useState<Mark[]>([]);

  const save = useMutation({
    mutationFn: async () =>
      attachPhoto.mutateAsync(await captureRef(canvasRef, { format: "jpg", quality: 1 })),
    onSuccess: (markedPhotoId) => onSave(markedPhotoId),
  });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("markup.title")}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton variant="inverse" icon={X} label={t("markup.cancel")} onPress={onClose} />
          <ThemedText
            role="heading"
            variant="sectionTitle"
            color="textInverse"
            align="center"
            style={styles.title}
          >
            {t("markup.title")}
          </ThemedText>
          <IconButton
            variant="inverse"
            icon={Undo2}
            label={t("markup.undo")}
            disabled={marks.length === 0}
            onPress={() => setMarks(marks.slice(0, -1))}
          />
        </View>
        <View
          testID="markup-area"
          style={styles.canvas}
          onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
        >
          {source.data && bounds ? (
            <MarkupCanvas
              ref={canvasRef}
              uri={source.data.uri}
              bounds={bounds}
              tool={tool}
              marks={marks}
              onMarksChange={setMarks}
            />
          ) : null}
        </View>
        <View style={styles.footer}>
          {source.isError ? (
            <InlineBanner variant="danger" message={t("markup.unavailable")} />
          ) : null}
          {save.isError ? <InlineBanner variant="danger" message={t("markup.failed")} /> : null}
          <ThemedText variant="supporting" color="textInverseSecondary" align="center">
            {t("markup.hint")}
          </ThemedText>
          <View role="radiogroup" aria-label={t("markup.tool")} style={styles.tools}>
            {TOOLS.map(({ name, Icon }) => {
              const color = name === tool ? "textPrimary" : "textInverse";
              return (
                <ChoiceTile
                  key={name}
                  label={t(`markup.tools.${name}`)}
                  selected={name === tool}
                  onPress={() => setTool(name)}
                  style={[styles.tool, name === tool && styles.selectedTool]}
                >
                  <Icon color={colors[color]} />
                  <ThemedText variant="badge" color={color}>
                    {t(`markup.tools.${name}`)}
                  </ThemedText>
                </ChoiceTile>
              );
            })}
          </View>
          <LabeledButton
            label={t("markup.done")}
            loading={save.isPending}
            onPress={marks.length > 0 ? () => save.mutate() : onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.textPrimary },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.gutter },
  title: { flex: 1 },
  canvas: { flex: 1, alignItems: "center", justifyContent: "center" },
  footer: { ...centeredColumn, gap: spacing.md, padding: spacing.gutter },
  tools: { flexDirection: "row", gap: spacing.sm },
  tool: {
    paddingVertical: spacing.sm,
    flexBasis: 0,
    gap: 2,
    borderColor: colors.borderInverse,
    backgroundColor: colors.surfaceInverse,
  },
  selectedTool: { backgroundColor: colors.background },
});
