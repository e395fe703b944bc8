import CloudAlert from "lucide-react-native/icons/cloud-alert";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HazardStatusLabel } from "@/components/hazards/HazardStatusLabel";
import { IconContainer, SectionLabel, SurfaceCard, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { HazardEvent } from "@/lib/api/types";
import { getChangePhotos, getChangeText } from "@/lib/hazards/changes";
import type { LocalHazard, OutboxEntry } from "@/lib/hazards/types";
import { colors, radii, spacing } from "@/theme";

import { KeptContent } from "./KeptContent";
import { ResolutionButtons } from "./ResolutionButtons";
import { useRefusalMessage } from "./use-refusal-message";

// These events leave the version unchanged, so they never cause a conflict.
const UNVERSIONED_EVENT_TYPES: HazardEvent["type"][] = [
  "sla_warning",
  "escalated",
  "first_response",
];

interface FailedChangeCardProps {
  entry: OutboxEntry;
  /** All unsent changes of the same hazard. */
  entries: OutboxEntry[];
  /** Null when the user may no longer open the hazard. */
  hazard: LocalHazard | null;
}

export function FailedChangeCard({ entry, entries, hazard }: FailedChangeCardProps) {
  const { t } = useTranslation("sync");
  const refusalMessage = useRefusalMessage(entry);
  const isConflict = entry.state === "conflict";
  const heldCount = entries.filter(({ state }) => state === "held").length;

  return (
    <SurfaceCard style={styles.card}>
      <View role="alert" style={styles.header}>
        <IconContainer icon={isConflict ? GitCompareArrows : CloudAlert} variant="danger" />
        <View style={styles.headerText}>
          <ThemedText variant="sectionTitle" color="danger">
            {t(isConflict ? "failed.conflictTitle" : "failed.refusedTitle")}
          </ThemedText>
          <ThemedText variant="supporting" color="textSecondary">
            {isConflict ? t("failed.conflictMessage") : refusalMessage}
          </ThemedText>
        </View>
      </View>
      {isConflict && hazard ? <ServerState hazard={hazard} /> : null}
      <KeptChange entry={entry} />
      {heldCount > 0 ? (
        <ThemedText variant="supporting" color="textSecondary">
          {t("failed.held", { count: heldCount })}
        </ThemedText>
      ) : null}
      <ResolutionButtons entry={entry} hazard={hazard} />
    </SurfaceCard>
  );
}

function ServerState({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("sync");
  const format = useFormat();
  const lastEvent = hazard.events.findLast(({ type }) => !UNVERSIONED_EVENT_TYPES.includes(type));

  return (
    <View style={styles.section}>
      <SectionLabel
        label={t("failed.serverState")}
        trailing={<HazardStatusLabel status={hazard.status} />}
      />
      {lastEvent?.actorName ? (
        <View>
          <ThemedText variant="rowTitle">
            {t("failed.changedBy", { name: lastEvent.actorName })}
          </ThemedText>
          <ThemedText variant="supporting" color="textSecondary">
            {format.formatDateTime(lastEvent.at)}
          </ThemedText>
        </View>
      ) : null}
      {hazard.assigneeName ? (
        <ThemedText variant="supporting" color="textSecondary">
          {t("failed.assignedTo", { name: hazard.assigneeName })}
        </ThemedText>
      ) : null}
    </View>
  );
}

function KeptChange({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation("sync");
  const photoIds = getChangePhotos(entry).map(({ id }) => id);

  return (
    <View style={styles.section}>
      <SectionLabel label={t("failed.kept")} />
      <ThemedText variant="rowTitle">{t(`changeTypes.${entry.type}`)}</ThemedText>
      <KeptContent text={getChangeText(entry)} photoIds={photoIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.dangerBorder, backgroundColor: colors.dangerSurface },
  header: { flexDirection: "row", gap: spacing.md },
  headerText: { flex: 1 },
  section: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
});
