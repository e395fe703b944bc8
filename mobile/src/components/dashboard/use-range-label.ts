import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { DateRange } from "@/lib/dashboard/types";

const DAYS_PER_YEAR = 365;

export function useRangeLabel(): (range: DateRange) => string {
  const { t } = useTranslation("dashboard");
  const { formatDate } = useFormat();
  return (range) => {
    if ("days" in range) {
      return range.days % DAYS_PER_YEAR === 0
        ? t("filters.years", { count: range.days / DAYS_PER_YEAR })
        : t("filters.days", { count: range.days });
    }
    // parseISO reads a date as local midnight; `new Date` would read it as UTC and can shift the day.
    const [from, to] = [formatDate(parseISO(range.from)), formatDate(parseISO(range.to))];
    return range.from === range.to ? from : `${from} – ${to}`;
  };
}
