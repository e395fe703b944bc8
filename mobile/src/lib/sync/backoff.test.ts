import { computeJitteredRetryDelay } from "./backoff";

test.each([
  [0, 15_000],
  [1, 30_000],
])("a random value of %i gives %i ms after many failures", (randomValue, expectedDelayMs) => {
  jest.spyOn(Math, "random").mockReturnValueOnce(randomValue);

  expect(computeJitteredRetryDelay(5_000, { initialDelayMs: 1_000, maxDelayMs: 30_000 })).toBe(
    expectedDelayMs,
  );
});
