import ClockAlert from "lucide-react-native/icons/clock-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconText } from "@/components/hazards/IconText";
import { ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { HazardEvent } from "@/lib/api/types";
import { describeEvent } from "@/lib/resolving/event-text";
import { getReceiptDelayMs } from "@/lib/resolving/events";
import { colors, radii, spacing } from "@/theme";

const MARKER_COLORS: Record<HazardEvent["type"], string> = {
  reported: colors.textMuted,
  reviewed: colors.infoSolid,
  assigned: colors.infoSolid,
  acknowledged: colors.primary700,
  first_response: colors.successSolid,
  action: colors.primary700,
  submitted: colors.warningSolid,
  returned: colors.dangerSolid,
  closed: colors.successSolid,
  rejected: colors.textMuted,
  sla_warning: colors.warningSolid,
  escalated: colors.dangerSolid,
};

export function TimelineEntry({ event, isLast }: { event: HazardEvent; isLast: boolean }) {
  const { t } = useTranslation(["hazards", "common"]);
  const { formatDateTime, formatDuration } = useFormat();
  const { title, details } = describeEvent(event, t);
  const delayMs = getReceiptDelayMs(event);

  return (
    <View style={styles.entry}>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: MARKER_COLORS[event.type] }]} />
        {isLast ? null : <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentSpacing]}>
        <ThemedText variant="control">{title}</ThemedText>
        <ThemedText variant="metadata" color="textMuted">
          {[event.actorName, formatDateTime(event.at)].filter(Boolean).join(" · ")}
        </ThemedText>
        {details.map((detail) => (
          <ThemedText key={detail} variant="supporting" color="textSecondary">
            {detail}
          </ThemedText>
        ))}
        {event.note ? (
          <ThemedText variant="supporting" selectable style={styles.note}>
            {event.note}
          </ThemedText>
        ) : null}
        {delayMs === null ? null : (
          <IconText
            icon={ClockAlert}
            variant="warning"
            text={t("timeline.receivedLate", { duration: formatDuration(delayMs) })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.md },
  track: { alignItems: "center", width: spacing.lg, paddingTop: spacing.xs, gap: spacing.xs },
  marker: { width: 12, height: 12, borderRadius: radii.pill },
  connector: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  content: { flex: 1, gap: 2 },
  contentSpacing: { paddingBottom: spacing.md },
  note: {
    marginTop: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.controlTrack,
  },
});
