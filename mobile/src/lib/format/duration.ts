import { millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";
import type { TFunction } from "i18next";

const MAX_DAYS_WITH_HOURS = 2;

/** Returns at most two units, rounded down to at least one minute. The sign is ignored. */
export function formatDuration(durationMs: number, t: TFunction): string {
  const totalMinutes = Math.max(1, Math.floor(Math.abs(durationMs) / millisecondsInMinute));
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  const parts: string[] = [];
  if (days > 0) {
    parts.push(t("time.days", { count: days }));
  }
  if (hours > 0 && days <= MAX_DAYS_WITH_HOURS) {
    parts.push(t("time.hours", { hours }));
  }
  if (minutes > 0 && days === 0) {
    parts.push(t("time.minutes", { minutes }));
  }
  return parts.join(" ");
}
