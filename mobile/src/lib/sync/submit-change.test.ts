import { millisecondsInDay } from "date-fns/constants";

import { readDraft, writeDraft } from "@/lib/database/drafts";
import { buildAssignedHazard, buildAssignee, buildReportPayload } from "@/testing/factories";
import { createSignedInPhone } from "@/testing/test-phone";

test("a saved report is listed at once as Reported and unsent", async () => {
  const phone = await createSignedInPhone();

  await phone.reportHazard();

  expect(await phone.listHazards({ list: "mine" })).toMatchObject([
    { refNo: null, status: "Reported", zoneName: "Loading dock", syncState: "pending" },
  ]);
});

test("an unsent report has the due times of its risk", async () => {
  const phone = await createSignedInPhone();

  const hazard = await phone.readHazard(await phone.reportHazard({ risk: "High" }));

  expect(Date.parse(hazard.ackDueAt) - Date.parse(hazard.reportedAt)).toBe(2 * 3_600_000);
});

test("a report whose photo rows cannot be written leaves nothing behind", async () => {
  const phone = await createSignedInPhone();

  await expect(phone.reportHazard({ photoIds: ["same-id", "same-id"] })).rejects.toThrow();

  expect([await phone.readOutbox(), await phone.listHazards()]).toEqual([[], []]);
});

test("the badge counts records, and photos separately", async () => {
  const phone = await createSignedInPhone();
  const hazardId = await phone.reportHazard({ photoIds: ["photo-a", "photo-b"] });

  await phone.submit({ hazardId, type: "add_comment", payload: { text: "Still leaking" } });

  expect(phone.syncStatus).toMatchObject({ unsentCount: 1, photoCount: 2 });
});

test("submitting deletes the draft", async () => {
  const phone = await createSignedInPhone();
  const { database } = phone.session;
  await database.write((executor) => writeDraft(executor, "report", { description: "Oil" }));

  const payload = buildReportPayload();
  await phone.submit({ hazardId: "new", type: "create_hazard", payload, draftKey: "report" });

  expect(await database.read((executor) => readDraft(executor, "report"))).toBeNull();
});

test("NUL characters and unpaired surrogates are stripped", async () => {
  const phone = await createSignedInPhone();

  await phone.reportHazard({ description: " Oil\u0000 on the\ud83d floor 🚧 " });

  expect((await phone.readOutbox())[0].payload.description).toBe("Oil on the floor 🚧");
});

test("a slow clock never stamps a time before the last server time", async () => {
  const startTime = Date.now();
  const phone = await createSignedInPhone();
  phone.clockOffsetMs = -400 * millisecondsInDay;

  await phone.reportHazard();

  expect(Date.parse((await phone.readOutbox())[0].occurredAt)).toBeGreaterThanOrEqual(startTime);
});

test("consecutive offline changes are based on consecutive versions", async () => {
  const hazard = buildAssignedHazard({ version: 2 });
  const phone = await createSignedInPhone({ user: buildAssignee(), hazards: [hazard] });

  await phone.submit({ hazardId: hazard.id, type: "acknowledge_hazard", payload: {} });
  await phone.submit({ hazardId: hazard.id, type: "submit_for_validation", payload: {} });

  expect((await phone.readOutbox()).map(({ version }) => version)).toEqual([2, 3]);
});

test("a change keeps the version that its form was opened on", async () => {
  const hazard = buildAssignedHazard({ version: 3 });
  const phone = await createSignedInPhone({ user: buildAssignee(), hazards: [hazard] });

  await phone.submit({ hazardId: hazard.id, type: "acknowledge_hazard", payload: {}, version: 2 });

  expect(await phone.readOutbox()).toMatchObject([{ version: 2 }]);
});
