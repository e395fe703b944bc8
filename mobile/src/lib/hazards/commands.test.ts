import {
  buildAction,
  buildAssignee,
  buildLocalHazard,
  buildReviewer,
  buildUser,
} from "@/testing/factories";

import { getAvailableCommands } from "./commands";

const ASSIGNED = { assigneeId: "user-assignee" };
const TO_VALIDATE = {
  status: "PendingValidation",
  actions: [buildAction()],
  photos: [{ id: "after-photo-1", kind: "after", uploaded: true }],
};

const listCommands = (fields, user) => getAvailableCommands(buildLocalHazard(fields), user);
const getBlockedReason = (fields, user, type) =>
  listCommands(fields, user).find((command) => command.type === type).blockedReason;

test.each([
  ["a reporter", {}, buildUser(), []],
  ["EHS, a new report", {}, buildReviewer(), ["review_hazard", "reject_hazard"]],
  ["EHS of another plant", {}, buildReviewer({ plantIds: ["plant-2"] }), []],
  ["an in-charge, a new Medium report", {}, buildAssignee(), []],
  ["an in-charge, a new High report", { risk: "High" }, buildAssignee(), ["record_first_response"]],
  [
    "an in-charge, a High hazard with an action",
    { ...TO_VALIDATE, risk: "High" },
    buildAssignee(),
    [],
  ],
  ["the assignee", { ...ASSIGNED, status: "Assigned" }, buildAssignee(), ["acknowledge_hazard"]],
  ["the assignee, returned", { ...ASSIGNED, status: "Returned" }, buildAssignee(), ["add_action"]],
  ["EHS, to validate", TO_VALIDATE, buildReviewer(), ["return_hazard", "close_hazard"]],
  [
    "an admin of another plant who may validate",
    { ...TO_VALIDATE, adminMayValidate: true },
    buildReviewer({ roles: ["ehs", "admin"], plantIds: [] }),
    ["return_hazard", "close_hazard"],
  ],
  ["EHS, closed", { status: "Closed" }, buildReviewer(), []],
])("commands for %s", (_name, fields, user, expectedTypes) => {
  const types = listCommands(fields, user).map(({ type }) => type);

  expect(types.sort()).toEqual([...expectedTypes, "add_comment"].sort());
});

test("closing is allowed with an uploaded after photo", () => {
  expect(getBlockedReason(TO_VALIDATE, buildReviewer(), "close_hazard")).toBeNull();
});

test("closing is blocked while the after photo uploads", () => {
  const fields = { ...TO_VALIDATE, photos: [{ ...TO_VALIDATE.photos[0], uploaded: false }] };

  expect(getBlockedReason(fields, buildReviewer(), "close_hazard")).toBe("after_photo_uploading");
});

test("closing is blocked for the reporter", () => {
  const fields = { ...TO_VALIDATE, reporterId: "user-ehs" };

  expect(getBlockedReason(fields, buildReviewer(), "close_hazard")).toBe("own_report");
});

test("submitting needs an action added since the last return", () => {
  const fields = { ...ASSIGNED, status: "Acknowledged", returnCount: 1, actions: [buildAction()] };

  expect(getBlockedReason(fields, buildAssignee(), "submit_for_validation")).toBe(
    "action_required",
  );
});

test("an unresolved conflict blocks a versioned command", () => {
  const fields = { outboxEntries: [{ state: "conflict" }] };

  expect(getBlockedReason(fields, buildReviewer(), "review_hazard")).toBe("unresolved_change");
});
