import { minutesInHour } from "date-fns/constants";

export function formatTimeZoneName(name: string): string {
  return name.replaceAll("_", " ");
}

export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.trunc(Math.abs(offsetMinutes) / minutesInHour);
  const minutes = String(Math.abs(offsetMinutes) % minutesInHour).padStart(2, "0");
  return `UTC${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
}
