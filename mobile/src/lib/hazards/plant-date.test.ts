import { getPlantDate } from "./plant-date";

test.each([
  [330, "2026-01-13"],
  [-360, "2026-01-12"],
])("the date at an offset of %i minutes at 20:00 UTC is %s", (utcOffsetMinutes, expectedDate) => {
  expect(getPlantDate(Date.parse("2026-01-12T20:00:00Z"), utcOffsetMinutes)).toBe(expectedDate);
});
