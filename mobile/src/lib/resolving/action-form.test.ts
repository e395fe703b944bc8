import { getPlantDate } from "./action-form";

test.each([
  ["Asia/Kolkata", "2026-01-13"],
  ["America/Chicago", "2026-01-12"],
])("the plant date in %s at 20:00 UTC is %s", (timeZone, expectedDate) => {
  expect(getPlantDate(Date.parse("2026-01-12T20:00:00Z"), timeZone)).toBe(expectedDate);
});
