import { addMinutes } from "date-fns/addMinutes";

/**
 * Returns the yyyy-MM-dd date at `time` for a UTC offset. It takes no IANA name: Hermes rejects
 * some of them (Asia/Kolkata on iOS), and time zone libraries need Intl polyfills on it.
 */
export function getPlantDate(time: number, utcOffsetMinutes: number): string {
  return addMinutes(time, utcOffsetMinutes).toISOString().slice(0, "yyyy-MM-dd".length);
}
