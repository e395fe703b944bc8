import { i18n } from "@/lib/i18n";

import { createFormatters } from "./formatters";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const getFormatters = (language) => createFormatters(language, i18n.getFixedT(language));
const english = getFormatters("en");

beforeAll(() => jest.useFakeTimers({ now: new Date("2027-01-11T10:00:00Z") }));

test.each([
  [20_000, "1 min"],
  [-35 * MINUTE_MS, "35 min"],
  [3 * HOUR_MS, "3 h"],
  [5 * HOUR_MS + 10 * MINUTE_MS, "5 h 10 min"],
  [DAY_MS + 22 * HOUR_MS + 5 * MINUTE_MS, "1 day 22 h"],
  [3 * DAY_MS + 4 * HOUR_MS, "3 days"],
])("formats %d ms as %s", (durationMs, expectedText) => {
  expect(english.formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  ["en", "Mon 11 Jan"],
  ["es", "lun 11 ene"],
  ["hi", "सोम 11 जन"],
])("formats a date in %s as %s", (language, expectedText) => {
  expect(getFormatters(language).formatWeekdayDate("2027-01-11")).toBe(expectedText);
});

test("adds the year to a date of another year", () => {
  expect(english.formatDate("2026-12-30")).toBe("30 Dec 2026");
});

test("formats a date with its time", () => {
  expect(english.formatDateTime(new Date(2027, 0, 11, 1, 30))).toBe("11 Jan, 01:30");
});

test.each([
  [0, "Today"],
  [DAY_MS, "Yesterday"],
])("names the day %i ms ago as %s", (ageMs, expectedText) => {
  expect(english.formatDayHeading(Date.now() - ageMs)).toBe(expectedText);
});

test("formats a percentage with the language's decimal separator", () => {
  expect(getFormatters("es").formatPercent(66.67, 1)).toMatch(/^66,7\s%$/);
});
