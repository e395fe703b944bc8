import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { DateRange } from "./types";

export const PRESET_DAY_COUNTS = [7, 30, 90, 365, 730] as const;
export const DEFAULT_RANGE: DateRange = { days: 90 };
/** The limit of `GET /dashboard`. */
const MAX_DAY_COUNT = 1096;

export function getRangeError(from: string, to: string): "reversed" | "tooLong" | null {
  const dayCount = differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
  if (dayCount < 1) return "reversed";
  return dayCount > MAX_DAY_COUNT ? "tooLong" : null;
}
