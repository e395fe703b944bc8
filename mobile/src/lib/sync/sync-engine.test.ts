import { millisecondsInDay } from "date-fns/constants";

import { buildHazard, buildReference } from "@/testing/factories";
import { createErrorResponse } from "@/testing/fake-api";
import { createSignedInPhone } from "@/testing/test-phone";

import { listOpenSummaries } from "./open-summaries";

const SUMMARY = { id: "summary-1", zoneId: "zone-1", excerpt: "Wet floor", confirmedByMe: false };

const getZones = (phone) => phone.session.viewerStore.getState().reference.zones;
const readSummaries = (phone) =>
  phone.session.database.read((executor) => listOpenSummaries(executor, "zone-1"));

/** Returns a mock that never settles, and a promise of its first call. */
function createHangingCall() {
  let hang;
  const hasStarted = new Promise((resolve) => {
    hang = () => new Promise(() => resolve());
  });
  return { hang, hasStarted };
}

test("a report is sent while a photo upload hangs", async () => {
  const phone = await createSignedInPhone();
  const { hang, hasStarted } = createHangingCall();
  phone.services.files.upload = hang;
  await phone.reportHazard({ photoIds: [await phone.attachPhoto()] });
  await Promise.all([phone.session.engine.sync(), hasStarted]);
  await phone.reportHazard();

  await phone.session.engine.sync();

  expect(phone.api.pushedChanges).toHaveLength(2);
  await phone.session.engine.stop();
});

test("a report is sent while a pull hangs", async () => {
  const phone = await createSignedInPhone();
  const { hang, hasStarted } = createHangingCall();
  phone.api.on("GET /sync/pull", hang);
  void phone.session.engine.sync();
  await hasStarted;
  const hazardId = await phone.reportHazard();
  const pushRequest = new Promise((resolve) => phone.api.on("POST /sync/push", resolve));

  void phone.session.engine.sync();

  expect((await pushRequest).body.changes).toMatchObject([{ hazardId }]);
  await phone.session.engine.stop();
});

test("a failing push does not stop the pull", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  phone.api.on("POST /sync/push", () => createErrorResponse(500, "server_error"));
  phone.api.putHazard(buildHazard());

  await phone.sync();

  expect(await phone.listHazards()).toHaveLength(2);
});

test("a server outage is reported to the crash reporter once", async () => {
  const phone = await createSignedInPhone();
  phone.api.on("GET /sync/pull", () => createErrorResponse(500, "server_error"));

  await phone.sync();
  await phone.sync();

  expect(phone.reportedErrors).toHaveLength(1);
});

test("being offline is not reported to the crash reporter", async () => {
  const phone = await createSignedInPhone();
  phone.api.setOffline(true);

  await phone.sync();

  expect(phone.reportedErrors).toEqual([]);
});

test("the reference lists are available after an offline launch", async () => {
  const phone = await createSignedInPhone();
  phone.api.setOffline(true);

  await phone.restartApp();

  expect(getZones(phone)).toHaveLength(2);
});

test.each([
  { elapsedDays: 0.9, expectedZoneCount: 2 },
  { elapsedDays: 1, expectedZoneCount: 0 },
])("the reference lists refresh daily: $elapsedDays days", async (example) => {
  const phone = await createSignedInPhone();
  phone.api.reference = buildReference({ zones: [] });
  phone.clockOffsetMs = example.elapsedDays * millisecondsInDay;

  await phone.sync();

  expect(getZones(phone)).toHaveLength(example.expectedZoneCount);
});

test("an unchanged reference keeps the cached lists", async () => {
  const phone = await createSignedInPhone();
  phone.api.on("GET /reference", () => new Response(null, { status: 304 }));

  await phone.session.engine.refreshReference();

  expect([getZones(phone).length, phone.syncStatus.lastError]).toEqual([2, null]);
});

test("an unsent confirmation shows in its summary", async () => {
  const phone = await createSignedInPhone({ summaries: [SUMMARY] });

  await phone.submit({ hazardId: SUMMARY.id, type: "confirm_hazard", payload: {} });

  expect(await readSummaries(phone)).toMatchObject([{ confirmedByMe: true }]);
});

test("an accepted confirmation shows before the summaries refresh", async () => {
  const phone = await createSignedInPhone({ summaries: [SUMMARY] });
  await phone.submit({ hazardId: SUMMARY.id, type: "confirm_hazard", payload: {} });
  phone.api.on("GET /sync/open-summaries", () => createErrorResponse(500, "server_error"));

  await phone.sync();

  expect(await readSummaries(phone)).toMatchObject([{ confirmedByMe: true }]);
});
