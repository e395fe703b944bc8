import { isSameDay } from "date-fns/isSameDay";
import { millisecondsInDay } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar, SurfaceCard, ThemedText } from "@/components/ui";
import { useCurrentTime } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";
import { getTimers, type Timer } from "@/lib/hazards/timers";
import type { LocalHazard } from "@/lib/hazards/types";
import { spacing, type ColorName, type Variant } from "@/theme";

const STATE_COLORS: Record<Timer["state"], { text: ColorName | Variant; bar: ColorName }> = {
  running: { text: "textPrimary", bar: "primary700" },
  warning: { text: "warning", bar: "warningSolid" },
  overdue: { text: "danger", bar: "dangerSolid" },
  met: { text: "success", bar: "successSolid" },
  missed: { text: "danger", bar: "dangerSolid" },
  stopped: { text: "textMuted", bar: "switchTrack" },
};

// A weekday names one date only within this distance from today.
const WEEKDAY_RANGE_MS = 6 * millisecondsInDay;

function TimerColumn({
  timer,
  reportedAt,
  now,
}: {
  timer: Timer;
  reportedAt: string;
  now: number;
}) {
  const { t } = useTranslation("hazards");
  const format = useFormat();
  const isFinished = timer.state === "met" || timer.state === "missed";

  function formatDueTime(): string {
    if (isSameDay(timer.dueAt, now)) return format.formatTime(timer.dueAt);
    const isWithinWeek = timer.remainingMs > 0 && timer.remainingMs < WEEKDAY_RANGE_MS;
    return isWithinWeek ? format.formatWeekdayTime(timer.dueAt) : format.formatDate(timer.dueAt);
  }

  function describeProgress(): string {
    const duration = format.formatDuration(Math.abs(timer.remainingMs));
    switch (timer.state) {
      case "met": {
        const elapsedMs = Date.parse(timer.dueAt) - Date.parse(reportedAt) - timer.remainingMs;
        return t("timers.met", { duration: format.formatDuration(elapsedMs) });
      }
      case "missed":
        return t("timers.missed", { duration });
      case "overdue":
        return t("countdown.close.late", { duration });
      default:
        return t("countdown.close.left", { duration });
    }
  }

  const label = isFinished
    ? t(`timers.${timer.kind}`)
    : t(`timers.${timer.kind}By`, { time: formatDueTime() });
  return (
    <View style={styles.column}>
      <ThemedText variant="metadata" color="textMuted" style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText variant="control" color={STATE_COLORS[timer.state].text} tabular>
        {describeProgress()}
      </ThemedText>
      <ProgressBar
        fraction={isFinished ? 1 : timer.elapsedFraction}
        color={STATE_COLORS[timer.state].bar}
        label={label}
      />
    </View>
  );
}

export function TimersCard({ hazard }: { hazard: LocalHazard }) {
  const now = useCurrentTime();
  const timers = Object.values(getTimers(hazard, now)).filter((timer) => timer.state !== "stopped");
  if (timers.length === 0) return null;
  return (
    <SurfaceCard>
      <View style={styles.columns}>
        {timers.map((timer) => (
          <TimerColumn key={timer.kind} timer={timer} reportedAt={hazard.reportedAt} now={now} />
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1, gap: spacing.xs },
  // Keeps the two bars level when only one label wraps.
  label: { flexGrow: 1 },
});
