import { millisecondsInDay } from "date-fns/constants";

import { listDrafts, writeDraft } from "@/lib/database/drafts";
import { getReportDraftKey } from "@/lib/report/report-draft";
import { buildAssignedHazard, buildAssignee, buildReportPayload } from "@/testing/factories";
import { createSignedInPhone } from "@/testing/test-phone";

import { getResolutions } from "./resolutions";
import { resolveChange } from "./resolve-change";

const ACTION_TEXT = "Replaced the seal";

/** An action and its submission, made offline while the server changed by `serverFields`. */
async function arrangeConflict(serverFields = {}) {
  const hazard = buildAssignedHazard({ status: "Acknowledged", version: 3 });
  const phone = await createSignedInPhone({ user: buildAssignee(), hazards: [hazard] });
  const payload = {
    actionId: "action-1",
    description: ACTION_TEXT,
    afterPhotoIds: [await phone.attachPhoto()],
    completedOn: "2026-01-10",
  };
  await phone.submit({ hazardId: hazard.id, type: "add_action", payload });
  await phone.submit({ hazardId: hazard.id, type: "submit_for_validation", payload: {} });
  phone.api.putHazard({ ...hazard, version: 4, ...serverFields });
  await phone.sync();
  const [entry] = await phone.readOutbox();
  return { phone, entry, hazard: await phone.readHazard(hazard.id) };
}

/** A report and a comment on it. The server refuses the report once, with `code`. */
async function arrangeRefusedReport(code, clockOffsetMs = 0) {
  const phone = await createSignedInPhone();
  phone.clockOffsetMs = clockOffsetMs;
  const hazardId = await phone.reportHazard({ photoIds: [await phone.attachPhoto()] });
  await phone.submit({ hazardId, type: "add_comment", payload: { text: "Still leaking" } });
  phone.api.findChangeError = ({ type }) =>
    type === "create_hazard" ? { status: 422, code } : null;
  await phone.sync();
  phone.api.findChangeError = () => null;
  const [entry] = await phone.readOutbox();
  return { phone, entry, hazardId };
}

test("a conflict shows the server's state and keeps the note", async () => {
  const { hazard } = await arrangeConflict({ assigneeName: "Grace Okafor" });

  expect(hazard).toMatchObject({
    syncState: "conflict",
    assigneeName: "Grace Okafor",
    actions: [],
    outboxEntries: [
      { state: "conflict", payload: { description: ACTION_TEXT } },
      { state: "held" },
    ],
  });
});

test("a change that is still allowed can be applied again", async () => {
  const { phone, entry, hazard } = await arrangeConflict();

  expect(getResolutions(entry, hazard, phone.api.user)).toContain("apply_again");
});

test("a change that is no longer allowed can be posted or discarded", async () => {
  const { phone, entry, hazard } = await arrangeConflict({ assigneeId: "someone-else" });

  expect(getResolutions(entry, hazard, phone.api.user)).toEqual(["post_as_comment", "discard"]);
});

test("applying again also sends the held change, on the new version", async () => {
  const { phone, entry } = await arrangeConflict();

  await resolveChange(phone.session, entry.id, "apply_again");
  await phone.sync();

  expect(phone.api.pushedChanges).toMatchObject([
    { type: "add_action", version: 4 },
    { type: "submit_for_validation", version: 5 },
  ]);
});

test("applying again uploads the kept photo", async () => {
  const { phone, entry } = await arrangeConflict();
  const upload = jest.spyOn(phone.services.files, "upload");

  await resolveChange(phone.session, entry.id, "apply_again");
  await phone.sync();

  expect(upload.mock.calls).toMatchObject([[{ fields: { id: entry.payload.afterPhotoIds[0] } }]]);
});

test("posting as a comment sends only the user's text", async () => {
  const { phone, entry } = await arrangeConflict();

  await resolveChange(phone.session, entry.id, "post_as_comment");
  await phone.sync();

  expect(phone.api.pushedChanges).toMatchObject([
    { type: "add_comment", payload: { text: ACTION_TEXT } },
  ]);
});

test("discarding a change leaves the one that depended on it to the user", async () => {
  const { phone, entry } = await arrangeConflict();

  await resolveChange(phone.session, entry.id, "discard");
  await phone.sync();

  expect(await phone.readOutbox()).toMatchObject([
    { type: "submit_for_validation", state: "conflict" },
  ]);
});

test("a second tap on a resolution has no effect", async () => {
  const { phone, entry } = await arrangeConflict();
  await resolveChange(phone.session, entry.id, "apply_again");
  const expectedEntries = await phone.readOutbox();

  await resolveChange(phone.session, entry.id, "apply_again");

  expect(await phone.readOutbox()).toEqual(expectedEntries);
});

test("a report from a fast clock is resent with the server's time", async () => {
  const { phone, entry } = await arrangeRefusedReport("time_in_future", 10 * millisecondsInDay);

  await resolveChange(phone.session, entry.id, "resend_with_current_time");
  await phone.sync();

  expect(Date.parse(phone.api.pushedChanges[0].occurredAt)).toBeLessThanOrEqual(Date.now());
});

test("a corrected report is sent before its comment, with its first time", async () => {
  const { phone, entry, hazardId } = await arrangeRefusedReport("invalid_input");
  const payload = buildReportPayload({ ...entry.payload, zoneId: "zone-2" });
  phone.clockOffsetMs = millisecondsInDay;

  await phone.submit({ hazardId, type: "create_hazard", payload, replacesChangeId: entry.id });
  await phone.sync();

  expect(phone.api.pushedChanges).toMatchObject([
    { payload: { zoneId: "zone-2" }, occurredAt: entry.occurredAt },
    { type: "add_comment" },
  ]);
});

test("discarding a refused report removes it with its comment and photos", async () => {
  const { phone, entry } = await arrangeRefusedReport("invalid_input");

  await resolveChange(phone.session, entry.id, "discard");

  const records = [phone.listHazards(), phone.readOutbox(), phone.listPhotoUploads()];
  expect(await Promise.all(records)).toEqual([[], [], []]);
});

test.each(["apply_again", "resend_with_current_time"])(
  "resolving a refused report with %s leaves no correction draft to submit a second time",
  async (resolution) => {
    const { phone, entry, hazardId } = await arrangeRefusedReport("invalid");
    const { database } = phone.session;
    await database.write((executor) => writeDraft(executor, getReportDraftKey(hazardId), {}));

    await resolveChange(phone.session, entry.id, resolution);

    expect(await database.read((executor) => listDrafts(executor, ""))).toEqual([]);
  },
);
