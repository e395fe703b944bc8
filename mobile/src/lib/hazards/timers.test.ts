import { buildHazard } from "@/testing/factories";

import { getActiveTimer, getTimers } from "./timers";

const REPORTED_AT = "2026-01-10T00:00:00.000Z";
const HOUR_MS = 3_600_000;

const getTimeAfter = (hours) => Date.parse(REPORTED_AT) + hours * HOUR_MS;
const formatTimeAfter = (hours) => new Date(getTimeAfter(hours)).toISOString();
const buildTimedHazard = (overrides) => buildHazard({ reportedAt: REPORTED_AT, ...overrides });

test.each([
  [17, "running"],
  [18, "warning"],
  [24, "overdue"],
])("a 24 h timer after %i h is %s", (hours, expectedState) => {
  expect(getTimers(buildTimedHazard(), getTimeAfter(hours)).ack.state).toBe(expectedState);
});

test.each([
  [24, "met"],
  [25, "missed"],
])("a 24 h timer acknowledged after %i h is %s", (hours, expectedState) => {
  const hazard = buildTimedHazard({ acknowledgedAt: formatTimeAfter(hours) });

  expect(getTimers(hazard, getTimeAfter(100)).ack.state).toBe(expectedState);
});

test("a rejection stops both timers", () => {
  const timers = getTimers(buildTimedHazard({ status: "Invalid" }), getTimeAfter(500));

  expect([timers.ack.state, timers.close.state]).toEqual(["stopped", "stopped"]);
});

test("the close timer becomes the active one after acknowledgement", () => {
  const hazard = buildTimedHazard({ status: "Acknowledged", acknowledgedAt: formatTimeAfter(1) });

  expect(getActiveTimer(hazard, getTimeAfter(2)).kind).toBe("close");
});

test("a slow clock shows no more than the whole window", () => {
  expect(getActiveTimer(buildTimedHazard(), getTimeAfter(-500)).remainingMs).toBe(24 * HOUR_MS);
});
