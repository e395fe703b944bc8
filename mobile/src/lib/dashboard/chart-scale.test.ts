import { computeAxisMaximum, selectLabelIndexes } from "./chart-scale";

test.each([
  [0, 2],
  [3, 4],
  [19, 20],
  [41, 60],
  [1234, 1400],
])("the axis for a largest value of %d ends at %d", (largestValue, expectedMaximum) => {
  expect(computeAxisMaximum(largestValue)).toBe(expectedMaximum);
});

test.each([
  [4, [0, 3]],
  [5, [0, 2, 4]],
  [106, [0, 53, 105]],
])("%d points are labelled at %j", (pointCount, expectedIndexes) => {
  expect(selectLabelIndexes(pointCount)).toEqual(expectedIndexes);
});
