import { addDays } from "date-fns/addDays";

import { buildAssignedHazard, buildAssignee, buildHazard } from "@/testing/factories";
import { createErrorResponse } from "@/testing/fake-api";
import { createSignedInPhone } from "@/testing/test-phone";

function buildPage(overrides) {
  return {
    hazards: [],
    removedHazardIds: [],
    cursor: "next",
    hasMore: false,
    remainingCount: 0,
    resetRequired: false,
    serverTime: new Date().toISOString(),
    ...overrides,
  };
}

/** Answers with `pages` in turn, and then with empty pages. */
function servePages(api, ...pages) {
  api.on("GET /sync/pull", () => {
    const page = pages.shift() ?? {};
    return page instanceof Response ? page : buildPage(page);
  });
}

const listIds = async (phone) => (await phone.listHazards()).map(({ id }) => id).sort();
const getLastCursor = (api) =>
  api.requests.findLast(({ path }) => path === "/sync/pull").query.get("since");

test("an interrupted pull resumes after its last stored page", async () => {
  const phone = await createSignedInPhone();
  const firstPage = { hazards: [buildHazard()], cursor: "page-1", hasMore: true };
  servePages(phone.api, firstPage, createErrorResponse(500, "server_error"));
  await phone.sync();
  await phone.restartApp();

  await phone.sync();

  expect(getLastCursor(phone.api)).toBe("page-1");
});

test("a page that cannot be stored does not move the cursor", async () => {
  const phone = await createSignedInPhone();
  const expectedCursor = "0";
  servePages(phone.api, { hazards: [buildHazard({ zoneId: null })], cursor: "page-1" });
  await phone.sync();

  await phone.sync();

  expect(getLastCursor(phone.api)).toBe(expectedCursor);
});

test("a pull of several pages reports its progress", async () => {
  const phone = await createSignedInPhone();
  servePages(phone.api, { hazards: [buildHazard()], hasMore: true, remainingCount: 4 });
  const progressValues = [];
  phone.session.syncStore.subscribe(({ pullProgress }) => progressValues.push(pullProgress));

  await phone.sync();

  expect(progressValues).toContainEqual({ receivedCount: 1, totalCount: 5 });
});

test("a pull does not overwrite an unsent change", async () => {
  const hazard = buildAssignedHazard();
  const phone = await createSignedInPhone({ user: buildAssignee(), hazards: [hazard] });
  await phone.submit({ hazardId: hazard.id, type: "acknowledge_hazard", payload: {} });
  phone.api.on("POST /sync/push", () => createErrorResponse(500, "server_error"));
  phone.api.putHazard({ ...hazard, escalationLevel: 1 });

  await phone.sync();

  expect(await phone.listHazards()).toMatchObject([{ status: "Acknowledged", escalationLevel: 1 }]);
});

test("an older copy of a hazard is ignored", async () => {
  const hazard = buildHazard({ status: "Closed", closedAt: new Date().toISOString() });
  const phone = await createSignedInPhone({ hazards: [hazard] });
  servePages(phone.api, { hazards: [{ ...hazard, status: "Reported", revision: 0 }] });

  await phone.sync();

  expect(await phone.listHazards()).toMatchObject([{ status: "Closed" }]);
});

test("a removed hazard leaves the phone", async () => {
  const hazard = buildHazard();
  const phone = await createSignedInPhone({ hazards: [hazard] });
  servePages(phone.api, { removedHazardIds: [hazard.id] });

  await phone.sync();

  expect(await listIds(phone)).toEqual([]);
});

test("a reset replaces the hazards and keeps the outbox", async () => {
  const phone = await createSignedInPhone({ user: buildAssignee(), hazards: [buildHazard()] });
  const unsentId = await phone.reportHazard();
  phone.api.findChangeError = () => ({ status: 500, code: "server_error" });
  const newHazard = buildHazard();
  servePages(phone.api, { hazards: [newHazard], resetRequired: true });

  await phone.sync();

  expect(await listIds(phone)).toEqual([newHazard.id, unsentId].sort());
});

test("a reset accepts the lower revisions of a restored server", async () => {
  const hazard = buildAssignedHazard();
  const phone = await createSignedInPhone({ hazards: [hazard] });
  const restoredHazard = { ...hazard, status: "Reported", revision: 0 };
  servePages(phone.api, { hazards: [restoredHazard], resetRequired: true });

  await phone.sync();

  expect(await phone.listHazards()).toMatchObject([{ status: "Reported" }]);
});

async function arrangeSentReport() {
  const phone = await createSignedInPhone();
  const hazardId = await phone.reportHazard();
  await phone.sync();
  const [firstChange] = phone.api.pushedChanges.splice(0);
  return { phone, hazardId, firstChange };
}

test("a report made on this phone is sent again when a restored server lacks it", async () => {
  const { phone, hazardId, firstChange } = await arrangeSentReport();
  phone.api.hazards.clear();
  servePages(phone.api, { resetRequired: true });

  await phone.sync();

  expect(phone.api.pushedChanges).toMatchObject([
    { hazardId, payload: firstChange.payload, occurredAt: firstChange.occurredAt },
  ]);
});

test("a report is not sent again when the server still has it", async () => {
  const { phone, hazardId } = await arrangeSentReport();
  phone.api.on(`GET /hazards/${hazardId}`, () => phone.api.hazards.get(hazardId));
  servePages(phone.api, { resetRequired: true });

  await phone.sync();

  expect([phone.api.pushedChanges, await phone.readOutbox()]).toEqual([[], []]);
});

test("a report made on the user's other phone is not sent again", async () => {
  const phone = await createSignedInPhone({ hazards: [buildHazard()] });
  phone.api.hazards.clear();
  servePages(phone.api, { resetRequired: true });

  await phone.sync();

  expect(phone.api.pushedChanges).toEqual([]);
});

test("hazards finished more than 90 days ago are pruned", async () => {
  const buildClosedHazard = (dayCount) =>
    buildHazard({ status: "Closed", closedAt: addDays(Date.now(), -dayCount).toISOString() });
  const recentHazard = buildClosedHazard(89);

  const phone = await createSignedInPhone({ hazards: [recentHazard, buildClosedHazard(91)] });

  expect(await listIds(phone)).toEqual([recentHazard.id]);
});

test("a page that cannot be stored also keeps out the page that was downloaded after it", async () => {
  const phone = await createSignedInPhone();
  const brokenPage = { hazards: [buildHazard({ zoneId: null })], cursor: "page-1", hasMore: true };
  servePages(phone.api, brokenPage, { hazards: [buildHazard()], cursor: "page-2" });

  await phone.sync();

  expect(await listIds(phone)).toEqual([]);
});
