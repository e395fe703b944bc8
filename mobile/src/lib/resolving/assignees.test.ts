import { buildReference } from "@/testing/factories";

import { getAssigneeCandidates } from "./assignees";

test("the candidates are the zone's in-charges", () => {
  expect(getAssigneeCandidates(buildReference(), "zone-1")).toMatchObject({
    users: [{ id: "user-assignee" }],
    isPlantFallback: false,
  });
});

test("a zone without an in-charge falls back to the plant's assignees", () => {
  expect(getAssigneeCandidates(buildReference(), "zone-2")).toMatchObject({
    users: [{ id: "user-assignee" }],
    isPlantFallback: true,
  });
});

test("an inactive user is not a candidate", () => {
  const users = buildReference().users.map((user) => ({ ...user, active: false }));

  expect(getAssigneeCandidates(buildReference({ users }), "zone-1").users).toEqual([]);
});

test("the current assignee is not a candidate for reassignment", () => {
  expect(getAssigneeCandidates(buildReference(), "zone-1", "user-assignee").users).toEqual([]);
});
