import FilePenLine from "lucide-react-native/icons/file-pen-line";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  IconButton,
  IconContainer,
  SurfaceCard,
  ThemedText,
  Touchable,
  useConfirm,
} from "@/components/ui";
import { useDeleteDraft, useDrafts } from "@/hooks/use-draft";
import {
  hasReportContent,
  REPORT_DRAFT_KEY_PREFIX,
  type ReportDraft,
} from "@/lib/report/report-draft";
import { spacing } from "@/theme";

/** Lists the unfinished reports. */
export function DraftList({ onResume }: { onResume: (hazardId: string) => void }) {
  const { t } = useTranslation("report");
  const confirm = useConfirm();
  const { data: drafts } = useDrafts<ReportDraft>(REPORT_DRAFT_KEY_PREFIX);
  const deleteDraft = useDeleteDraft();

  async function discardDraft(key: string) {
    const isConfirmed = await confirm({
      title: t("drafts.discardTitle"),
      message: t("drafts.discardMessage"),
      confirmLabel: t("drafts.discardConfirm"),
      destructive: true,
    });
    if (isConfirmed) deleteDraft.mutate(key);
  }

  return drafts
    ?.filter(({ value }) => hasReportContent(value.values))
    .map(({ key, value: { hazardId, values } }) => (
      <SurfaceCard key={key} padded={false} style={styles.card}>
        <Touchable onPress={() => onResume(hazardId)} style={styles.resume}>
          <IconContainer icon={FilePenLine} variant="warning" />
          <View style={styles.text}>
            <ThemedText variant="rowTitle">{t("drafts.resume")}</ThemedText>
            <ThemedText variant="supporting" color="textSecondary" numberOfLines={1}>
              {values.description.trim() ||
                t("drafts.photoCount", { count: values.photoIds.length })}
            </ThemedText>
          </View>
        </Touchable>
        <IconButton
          icon={Trash2}
          label={t("drafts.discard")}
          onPress={() => void discardDraft(key)}
        />
      </SurfaceCard>
    ));
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  resume: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
