import { useNavigation } from "@react-navigation/native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HazardHeadline } from "@/components/hazards/HazardHeadline";
import { StatusLabel, SurfaceCard, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { LocalHazard, OutboxEntry } from "@/lib/hazards/types";
import { hasFailed } from "@/lib/sync/outbox";
import { spacing } from "@/theme";

import { FailedChangeCard } from "./FailedChangeCard";

const STATE_APPEARANCES = {
  waiting: { variant: "warning", icon: CloudOff },
  sending: { variant: "info", icon: CloudUpload },
  held: { variant: "neutral", icon: undefined },
  conflict: { variant: "danger", icon: CloudAlert },
  refused: { variant: "danger", icon: CloudAlert },
} as const;

interface OutboxRecordProps {
  /** Null when the user may not open the hazard. */
  hazard: LocalHazard | null;
  entries: OutboxEntry[];
}

/** A hazard with its unsent changes, and the choices for any that failed. */
export function OutboxRecord({ hazard, entries }: OutboxRecordProps) {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const format = useFormat();
  const { isSyncing, isOnline } = useSyncStatus();
  const pendingState = isSyncing && isOnline ? "sending" : "waiting";

  return (
    <View style={styles.record}>
      <SurfaceCard
        onPress={
          hazard ? () => navigation.navigate("HazardDetail", { hazardId: hazard.id }) : undefined
        }
      >
        {hazard ? <HazardHeadline hazard={hazard} /> : null}
        {entries.map((entry) => {
          const state = entry.state === "pending" ? pendingState : entry.state;
          return (
            <View key={entry.id} style={styles.row}>
              <ThemedText variant="supporting" color="textSecondary" style={styles.text}>
                {t(`changeTypes.${entry.type}`)} · {format.formatTimestamp(entry.occurredAt)}
              </ThemedText>
              <StatusLabel label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />
            </View>
          );
        })}
      </SurfaceCard>
      {entries.filter(hasFailed).map((entry) => (
        <FailedChangeCard key={entry.id} entry={entry} entries={entries} hazard={hazard} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
