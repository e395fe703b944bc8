import { FlashList } from "@shopify/flash-list";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OutboxRecord } from "@/components/sync/OutboxRecord";
import { PhotoUploadRow } from "@/components/sync/PhotoUploadRow";
import { PullProgress } from "@/components/sync/PullProgress";
import { SyncSummary } from "@/components/sync/SyncSummary";
import {
  ErrorState,
  LabeledButton,
  ScreenHeader,
  ScreenLayout,
  SectionLabel,
  SkeletonList,
} from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useOutbox } from "@/hooks/use-outbox";
import { usePhotoUploads } from "@/hooks/use-photo-uploads";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useSyncNow } from "@/hooks/use-sync-now";
import type { PhotoUpload } from "@/lib/hazards/types";
import { hasFailed } from "@/lib/sync/outbox";
import { spacing } from "@/theme";

type SectionName = "attention" | "waiting" | "photos";
type UnsentRecord = ComponentProps<typeof OutboxRecord> & { hazardId: string };
type Row =
  | { type: "section"; key: SectionName; count: number }
  | { type: "record"; key: string; record: UnsentRecord }
  | { type: "photo"; key: string; upload: PhotoUpload };

function buildSection(key: SectionName, rows: Row[]): Row[] {
  return rows.length > 0 ? [{ type: "section", key, count: rows.length }, ...rows] : [];
}

function buildRows(records: UnsentRecord[], uploads: PhotoUpload[]): Row[] {
  const needsAttention = ({ entries }: UnsentRecord) => entries.some(hasFailed);
  const toRecordRow = (record: UnsentRecord): Row => ({
    type: "record",
    key: record.hazardId,
    record,
  });
  return [
    ...buildSection("attention", records.filter(needsAttention).map(toRecordRow)),
    ...buildSection(
      "waiting",
      records.filter((record) => !needsAttention(record)).map(toRecordRow),
    ),
    ...buildSection(
      "photos",
      uploads.map((upload) => ({ type: "photo", key: upload.id, upload })),
    ),
  ];
}

export function SyncScreen() {
  const { t } = useTranslation("sync");
  const getErrorMessage = useErrorMessage();
  const outbox = useOutbox();
  const { data: uploads = [] } = usePhotoUploads();
  const { refreshing, onRefresh } = usePullToRefresh(useSyncNow());

  return (
    <ScreenLayout
      header={<ScreenHeader title={t("title")} />}
      scrollable={false}
      footer={
        <LabeledButton
          variant="secondary"
          icon={RefreshCw}
          label={t("syncNow")}
          loading={refreshing}
          onPress={onRefresh}
        />
      }
    >
      <FlashList
        data={buildRows(outbox.data ?? [], uploads)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SyncRow row={item} />
          </View>
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <SyncSummary />
            <PullProgress />
            {outbox.isPending ? <SkeletonList rowCount={2} /> : null}
            {outbox.error ? (
              <ErrorState
                message={getErrorMessage(outbox.error)}
                onRetry={() => void outbox.refetch()}
              />
            ) : null}
          </>
        }
      />
    </ScreenLayout>
  );
}

function SyncRow({ row }: { row: Row }) {
  const { t } = useTranslation("sync");

  switch (row.type) {
    case "section":
      return (
        <SectionLabel
          label={`${t(`sections.${row.key}`)} · ${row.count}`}
          color={row.key === "attention" ? "danger" : undefined}
        />
      );
    case "record":
      return <OutboxRecord hazard={row.record.hazard} entries={row.record.entries} />;
    case "photo":
      return <PhotoUploadRow upload={row.upload} />;
  }
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  row: { paddingTop: spacing.md },
});
