import { TZDate } from "@date-fns/tz/date";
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

/** `timeZone` is an IANA name and defaults to the device's. */
type DateFormatter = (value: DateValue, timeZone?: string) => string;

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

function parseDate(value: DateValue, timeZone?: string): Date {
  const date = typeof value === "string" ? parseISO(value) : new Date(value);
  return timeZone === undefined ? date : new TZDate(date, timeZone);
}

function countDaysAgo(value: DateValue, timeZone?: string): number {
  return differenceInCalendarDays(parseDate(Date.now(), timeZone), parseDate(value, timeZone));
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const numberFormat = new Intl.NumberFormat(language);

  function createDateFormatter(pattern: string): DateFormatter {
    return (value, timeZone) =>
      format(parseDate(value, timeZone), pattern, { locale: DATE_LOCALES[language] });
  }

  const formatTime = createDateFormatter("HH:mm");

  const formatDate: DateFormatter = (value, timeZone) => {
    const isCurrentYear =
      parseDate(value, timeZone).getFullYear() === parseDate(Date.now(), timeZone).getFullYear();
    return createDateFormatter(isCurrentYear ? "d MMM" : "d MMM yyyy")(value, timeZone);
  };

  return {
    formatDate,
    formatTime,
    formatWeekdayDate: createDateFormatter("EEE d MMM"),
    formatWeekdayTime: createDateFormatter("EEE HH:mm"),
    formatDateTime: (value, timeZone) =>
      `${formatDate(value, timeZone)}, ${formatTime(value, timeZone)}`,
    formatTimestamp: (value, timeZone) =>
      countDaysAgo(value, timeZone) === 0
        ? formatTime(value, timeZone)
        : formatDate(value, timeZone),
    formatDayHeading: (value, timeZone) => {
      const dayCount = countDaysAgo(value, timeZone);
      if (dayCount === 0) {
        return t("time.today");
      }
      return dayCount === 1 ? t("time.yesterday") : formatDate(value, timeZone);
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
