import { buildReportPayload } from "@/testing/factories";

import {
  addActionSchema,
  createHazardSchema,
  rejectHazardSchema,
  returnHazardSchema,
} from "./schemas";

const listMessages = (schema, value) =>
  schema.safeParse(value).error?.issues.map(({ message }) => message) ?? [];

test.each([
  ["five emoji", "🚧".repeat(5), ["too_short"]],
  ["2,000 emoji", "🚧".repeat(2000), []],
  ["2,001 letters", "a".repeat(2001), ["too_long"]],
  ["nine letters with padding", "  123456789\u0000 ", ["too_short"]],
])("a description is counted in code points: %s", (_name, description, expectedMessages) => {
  const payload = buildReportPayload({ description, photoIds: ["photo-1"] });

  expect(listMessages(createHazardSchema, payload)).toEqual(expectedMessages);
});

test("a report needs a photo", () => {
  expect(listMessages(createHazardSchema, buildReportPayload())).toEqual(["too_few"]);
});

test("a return needs a reason of 10 characters", () => {
  expect(listMessages(returnHazardSchema, { note: "Not fixed" })).toEqual(["too_short"]);
});

test.each([
  [null, ["required"]],
  ["hazard-1", []],
])("a rejection without a note, with duplicateOfId %s", (duplicateOfId, expectedMessages) => {
  expect(listMessages(rejectHazardSchema, { note: "", duplicateOfId })).toEqual(expectedMessages);
});

test("an action cannot be completed in the future", () => {
  const action = {
    description: "Replaced the seal",
    beforePhotoIds: [],
    afterPhotoIds: ["photo-1"],
    completedOn: "2999-01-01",
  };

  expect(listMessages(addActionSchema, action)).toEqual(["in_future"]);
});
