import {
  buildAssignedHazard,
  buildHazard,
  buildReference,
  buildReviewer,
} from "@/testing/factories";

import { applyPendingChanges } from "./apply-changes";

const VIEWER = { user: buildReviewer(), reference: buildReference() };
const REVIEW = { category: "Health", risk: "High", assigneeId: "user-assignee" };

function applyChange(hazard, type, payload, overrides) {
  const occurredAt = new Date().toISOString();
  const entry = { id: "change-1", type, payload, version: hazard.version, occurredAt };
  return applyPendingChanges(hazard, [{ ...entry, state: "pending", ...overrides }], VIEWER);
}

test("a pending review assigns the hazard", () => {
  expect(applyChange(buildHazard(), "review_hazard", REVIEW)).toMatchObject({
    status: "Assigned",
    category: "Health",
    assigneeName: "Luis Ortega",
    events: [{ type: "reviewed" }, { type: "assigned" }],
  });
});

test("a pending change of risk recomputes the due times from the report", () => {
  const hazard = buildHazard({ reportedAt: "2026-01-10T08:00:00.000Z" });

  expect(applyChange(hazard, "review_hazard", REVIEW).ackDueAt).toBe("2026-01-10T10:00:00.000Z");
});

test("a pending return counts", () => {
  const hazard = buildAssignedHazard({ status: "PendingValidation" });

  expect(applyChange(hazard, "return_hazard", { note: "The guard is loose" })).toMatchObject({
    status: "Returned",
    returnCount: 1,
  });
});

test("a change based on an older version is not shown", () => {
  const hazard = buildAssignedHazard({ version: 3 });

  expect(applyChange(hazard, "acknowledge_hazard", {}, { version: 2 }).status).toBe("Assigned");
});

test("a pending comment that a pull has already brought is shown once", () => {
  const hazard = buildHazard({ comments: [{ id: "change-1", text: "Hello" }] });

  expect(applyChange(hazard, "add_comment", { text: "Hello" }).comments).toHaveLength(1);
});
