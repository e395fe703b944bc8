import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { hi } from "date-fns/locale/hi";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

import type { Language } from "@/lib/i18n/languages";

import { formatDuration } from "./duration";

/** A Date, an ISO 8601 string or milliseconds since the epoch. */
export type DateValue = Date | string | number;

/** Formats in the device's time zone. */
type DateFormatter = (value: DateValue) => string;

export interface Formatters {
  /** "11 Jan", with the year when it is not the current one. */
  formatDate: DateFormatter;
  /** "Mon 11 Jan" */
  formatWeekdayDate: DateFormatter;
  /** "09:12" */
  formatTime: DateFormatter;
  /** "Wed 08:15" */
  formatWeekdayTime: DateFormatter;
  /** "11 Jan, 09:12" */
  formatDateTime: DateFormatter;
  /** The time for today, otherwise the date. */
  formatTimestamp: DateFormatter;
  /** "Today", "Yesterday" or the date. */
  formatDayHeading: DateFormatter;
  /** "5 h 10 min" */
  formatDuration: (durationMs: number) => string;
  formatNumber: (value: number) => string;
  /** `percent` runs from 0 to 100. */
  formatPercent: (percent: number, fractionDigits?: number) => string;
}

const DATE_LOCALES = { en: enGB, es, hi };

function parseDate(value: DateValue): Date {
  return typeof value === "string" ? parseISO(value) : new Date(value);
}

function countDaysAgo(value: DateValue): number {
  return differenceInCalendarDays(new Date(), parseDate(value));
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const numberFormat = new Intl.NumberFormat(language);

  function createDateFormatter(pattern: string): DateFormatter {
    return (value) => format(parseDate(value), pattern, { locale: DATE_LOCALES[language] });
  }

  const formatTime = createDateFormatter("HH:mm");

  const formatDate: DateFormatter = (value) => {
    const isCurrentYear = parseDate(value).getFullYear() === new Date().getFullYear();
    return createDateFormatter(isCurrentYear ? "d MMM" : "d MMM yyyy")(value);
  };

  return {
    formatDate,
    formatTime,
    formatWeekdayDate: createDateFormatter("EEE d MMM"),
    formatWeekdayTime: createDateFormatter("EEE HH:mm"),
    formatDateTime: (value) => `${formatDate(value)}, ${formatTime(value)}`,
    formatTimestamp: (value) => (countDaysAgo(value) === 0 ? formatTime(value) : formatDate(value)),
    formatDayHeading: (value) => {
      const dayCount = countDaysAgo(value);
      if (dayCount === 0) {
        return t("time.today");
      }
      return dayCount === 1 ? t("time.yesterday") : formatDate(value);
    },
    formatDuration: (durationMs) => formatDuration(durationMs, t),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent, fractionDigits = 0) =>
      new Intl.NumberFormat(language, {
        style: "percent",
        maximumFractionDigits: fractionDigits,
      }).format(percent / 100),
  };
}
