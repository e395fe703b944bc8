import { addHours } from "date-fns/addHours";

import type { Hazard } from "@/lib/api/types";
import { toHazardListItem } from "@/lib/hazards/list-item";
import { buildAssignedHazard } from "@/testing/factories";

import { buildListEntries, getGroupingTime } from "./list-sections";

const NOON = new Date(2026, 0, 12, 12).getTime();

function buildTask(id: string, dueInHours: number, overrides: Partial<Hazard> = {}) {
  const reportedAt = addHours(NOON, -48).toISOString();
  const ackDueAt = addHours(NOON, dueInHours).toISOString();
  return toHazardListItem(buildAssignedHazard({ id, reportedAt, ackDueAt, ...overrides }));
}

test("tasks are grouped by when they are due", () => {
  const tasks = [buildTask("late", -1), buildTask("today", 11), buildTask("tomorrow", 13)];

  const entries = buildListEntries("tasks", tasks, NOON);

  expect(entries.map(({ id }) => id)).toEqual([
    "overdue",
    "late",
    "dueToday",
    "today",
    "later",
    "tomorrow",
  ]);
});

test("a submitted task is listed last, even when it is overdue", () => {
  const tasks = [buildTask("sent", -1, { status: "PendingValidation" }), buildTask("open", 30)];

  const entries = buildListEntries("tasks", tasks, NOON);

  expect(entries.map(({ id }) => id)).toEqual(["later", "open", "submitted", "sent"]);
});

test("the grouping time is constant while no task becomes overdue", () => {
  const tasks = [buildTask("late", -1), buildTask("today", 2)];

  expect(getGroupingTime(tasks, addHours(NOON, 1).getTime())).toBe(getGroupingTime(tasks, NOON));
});

test.each([0, 2, 3, 13])("the grouping time groups like the real time %d hours later", (hours) => {
  const tasks = [buildTask("late", -1), buildTask("today", 2), buildTask("tomorrow", 20)];
  const now = addHours(NOON, hours).getTime();

  expect(buildListEntries("tasks", tasks, getGroupingTime(tasks, now))).toEqual(
    buildListEntries("tasks", tasks, now),
  );
});
