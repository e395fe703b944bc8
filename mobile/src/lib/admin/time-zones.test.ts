import { formatUtcOffset } from "./time-zones";

test.each([
  [330, "UTC+5:30"],
  [0, "UTC+0:00"],
  [-210, "UTC-3:30"],
])("an offset of %i minutes is %s", (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
