import { buildAssignedHazard, buildAssignee, buildHazard } from "@/testing/factories";
import { createErrorResponse, createJsonResponse } from "@/testing/fake-api";
import { createSignedInPhone } from "@/testing/test-phone";

const listPushBodies = (api) =>
  api.requests.filter(({ path }) => path === "/sync/push").map(({ body }) => body);

function loseNextPushResponse(api) {
  const push = api.on("POST /sync/push", (request) => {
    api.on("POST /sync/push", push);
    push(request);
    throw new TypeError("Connection reset");
  });
}

test("a report made offline gets its number at the next sync", async () => {
  const phone = await createSignedInPhone();
  const hazardId = await phone.reportHazard();

  await phone.sync();

  expect(await phone.readHazard(hazardId)).toMatchObject({
    refNo: "H-001001",
    syncState: "synced",
  });
});

test("an unsent report survives a restart", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();

  await phone.restartApp();

  expect(phone.syncStatus.unsentCount).toBe(1);
});

test("a resend after a lost response carries the same change id", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  loseNextPushResponse(phone.api);
  await phone.sync();

  await phone.sync();

  const [firstBody, secondBody] = listPushBodies(phone.api);
  expect(secondBody).toEqual(firstBody);
});

test("a change made after an interrupted send is a new entry", async () => {
  const phone = await createSignedInPhone();
  const hazardId = await phone.reportHazard();
  loseNextPushResponse(phone.api);
  await phone.sync();
  const [sentEntry] = await phone.readOutbox();

  await phone.submit({ hazardId, type: "add_comment", payload: { text: "It is spreading" } });

  expect(await phone.readOutbox()).toEqual([sentEntry, expect.objectContaining({ hazardId })]);
});

test("a refused report stays on the phone while later reports are sent", async () => {
  const phone = await createSignedInPhone();
  const refusedId = await phone.reportHazard();
  await phone.reportHazard();
  phone.api.findChangeError = ({ hazardId }) =>
    hazardId === refusedId ? { status: 422, code: "invalid_input" } : null;

  await phone.sync();

  expect(await phone.readOutbox()).toMatchObject([{ hazardId: refusedId, state: "refused" }]);
});

test("a change that the server fails on stays pending while later reports are sent", async () => {
  const phone = await createSignedInPhone();
  const failingId = await phone.reportHazard();
  await phone.reportHazard();
  phone.api.findChangeError = ({ hazardId }) =>
    hazardId === failingId ? { status: 500, code: "server_error" } : null;

  await phone.sync();

  expect(await phone.readOutbox()).toMatchObject([{ hazardId: failingId, state: "pending" }]);
});

test("a request refused as a whole is split until only its cause is refused", async () => {
  const phone = await createSignedInPhone();
  const hazardIds = [
    await phone.reportHazard(),
    await phone.reportHazard(),
    await phone.reportHazard(),
  ];
  const push = phone.api.on("POST /sync/push", (request) =>
    request.body.changes.some(({ hazardId }) => hazardId === hazardIds[1])
      ? createErrorResponse(400, "malformed_request")
      : push(request),
  );

  await phone.sync();

  expect(await phone.readOutbox()).toMatchObject([{ hazardId: hazardIds[1], state: "refused" }]);
});

test.each([
  ["a web page", () => new Response("<html>", { headers: { "Content-Type": "text/html" } })],
  ["a web page with status 403", () => new Response("<html>", { status: 403 })],
  ["other JSON", () => createJsonResponse({ loginUrl: "http://portal.test" })],
  ["truncated JSON", () => new Response("{", { headers: { "Content-Type": "application/json" } })],
])("a captive portal that answers with %s counts as offline", async (_name, respond) => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  phone.api.on("POST /sync/push", respond);

  await phone.sync();

  expect(phone.syncStatus).toMatchObject({ lastError: "offline", unsentCount: 1 });
});

test("an entry stays when no result names its id", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  const serverTime = new Date().toISOString();
  phone.api.on("POST /sync/push", () => ({ results: [{ id: "other", status: 200 }], serverTime }));

  await phone.sync();

  expect(await phone.readOutbox()).toMatchObject([{ state: "pending" }]);
});

test("a long queue is sent in order in batches of 200", async () => {
  const phone = await createSignedInPhone();
  const hazardIds = [];
  while (hazardIds.length < 201) {
    hazardIds.push(await phone.reportHazard());
  }

  await phone.sync();

  expect(listPushBodies(phone.api).map(({ changes }) => changes.map((c) => c.hazardId))).toEqual([
    hazardIds.slice(0, 200),
    hazardIds.slice(200),
  ]);
});

test("a batch is limited by its size in bytes", async () => {
  const hazard = buildHazard();
  const phone = await createSignedInPhone({ hazards: [hazard] });
  const payload = { text: "ख".repeat(300_000) };
  for (let count = 0; count < 3; count++) {
    await phone.submit({ hazardId: hazard.id, type: "add_comment", payload });
  }

  await phone.sync();

  expect(listPushBodies(phone.api).map(({ changes }) => changes.length)).toEqual([2, 1]);
});

test("a change made after a conflict is held and not sent", async () => {
  const hazard = buildAssignedHazard();
  const phone = await createSignedInPhone({ user: buildAssignee(), hazards: [hazard] });
  await phone.submit({ hazardId: hazard.id, type: "acknowledge_hazard", payload: {} });
  phone.api.putHazard({ ...hazard, version: 3 });
  await phone.sync();
  await phone.submit({ hazardId: hazard.id, type: "acknowledge_hazard", payload: {} });

  await phone.sync();

  expect((await phone.readOutbox()).map(({ state }) => state)).toEqual(["conflict", "held"]);
});

test("a comment is sent although its hazard has a conflict", async () => {
  const hazard = buildAssignedHazard();
  const phone = await createSignedInPhone({ user: buildAssignee(), hazards: [hazard] });
  await phone.submit({ hazardId: hazard.id, type: "acknowledge_hazard", payload: {} });
  phone.api.putHazard({ ...hazard, version: 3 });
  await phone.sync();
  await phone.submit({ hazardId: hazard.id, type: "add_comment", payload: { text: "On my way" } });

  await phone.sync();

  expect(phone.api.pushedChanges).toMatchObject([{ type: "add_comment" }]);
});
