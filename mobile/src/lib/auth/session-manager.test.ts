import { readDraft, writeDraft } from "@/lib/database/drafts";
import { buildAssignee, buildHazard, buildUser } from "@/testing/factories";
import { createErrorResponse, createFakeApi } from "@/testing/fake-api";
import { createMemoryKeyValueStore } from "@/testing/memory-storage";
import { createSignedInPhone, TestPhone } from "@/testing/test-phone";

import { TOKENS_KEY } from "./token-store";

const getState = (phone) => phone.manager.store.getState();

function deactivateUser(api) {
  for (const route of ["POST /sync/push", "GET /sync/pull"]) {
    api.on(route, () => createErrorResponse(403, "not_authorized"));
  }
}

test("an inactive user cannot sign in", async () => {
  const phone = new TestPhone(createFakeApi());
  phone.api.on("POST /auth/verify-code", () => createErrorResponse(403, "not_authorized"));

  await expect(phone.signIn()).rejects.toMatchObject({ code: "not_authorized" });
});

test("a session survives an offline restart", async () => {
  const phone = await createSignedInPhone();
  phone.api.setOffline(true);

  await phone.restartApp();
  await phone.sync();

  expect(getState(phone).status).toBe("signedIn");
});

test("a fresh install clears the tokens that the keychain kept", async () => {
  const phone = await createSignedInPhone();
  phone.services.keyValueStore = createMemoryKeyValueStore();

  await phone.restartApp();

  expect(await phone.services.secureStore.getItem(TOKENS_KEY)).toBeNull();
});

test("a keychain read error is not a sign-out", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  jest.spyOn(phone.services.secureStore, "getItem").mockRejectedValueOnce(new Error("Locked"));
  await phone.restartApp();
  await phone.sync();

  await phone.sync();

  expect(phone.api.pushedChanges).toHaveLength(1);
});

test("an inactive user is signed out at the next sync and told of unsent reports", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  deactivateUser(phone.api);

  await phone.sync();

  expect(getState(phone)).toMatchObject({
    status: "signedOut",
    signOutReason: { code: "not_authorized", unsentCount: 1 },
  });
});

test("the reason for a sign-out survives a restart", async () => {
  const phone = await createSignedInPhone();
  deactivateUser(phone.api);
  await phone.sync();

  await phone.restartApp();

  expect(getState(phone).signOutReason).toMatchObject({ code: "not_authorized" });
});

test("the next user sees and sends nothing of the previous user's", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  await phone.manager.signOut();
  phone.api.user = buildAssignee();

  await phone.signIn();

  expect([await phone.listHazards(), phone.api.pushedChanges]).toEqual([[], []]);
});

test("unsent reports and photos are sent when their user signs in again", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard({ photoIds: [await phone.attachPhoto()] });
  await phone.manager.signOut();

  await phone.signIn();

  expect([phone.api.pushedChanges.length, await phone.listPhotoUploads()]).toEqual([1, []]);
});

test("a draft survives a sign-out", async () => {
  const phone = await createSignedInPhone();
  await phone.session.database.write((executor) => writeDraft(executor, "report", "Oil"));
  await phone.manager.signOut();

  await phone.signIn();

  expect(await phone.session.database.read((executor) => readDraft(executor, "report"))).toBe(
    "Oil",
  );
});

test("sign-out removes the synced hazards, photos and caches", async () => {
  const phone = await createSignedInPhone({ hazards: [buildHazard()] });
  await phone.reportHazard({ photoIds: [await phone.attachPhoto()] });
  await phone.sync();

  await phone.manager.signOut();

  await phone.manager.verifyCode("ana@example.com", "123456");
  expect({
    hazards: await phone.listHazards(),
    paths: [...phone.services.files.paths],
    reference: phone.session.viewerStore.getState().reference,
  }).toEqual({ hazards: [], paths: [], reference: null });
});

test("a sign-out handler can still send an authorised request", async () => {
  const phone = await createSignedInPhone();
  const { client } = phone.session.api;
  phone.manager.addSignOutHandler(() => client.POST("/devices/unregister", { body: {} }));

  await phone.manager.signOut();

  const request = phone.api.requests.find(({ path }) => path === "/devices/unregister");
  expect(request.headers.get("Authorization")).toMatch(/^Bearer access-/);
});

test("sign-out works offline", async () => {
  const phone = await createSignedInPhone();
  phone.api.setOffline(true);
  phone.manager.addSignOutHandler(() => phone.session.api.client.GET("/me"));

  await phone.manager.signOut();

  expect(getState(phone).status).toBe("signedOut");
});

test("a change of roles survives a restart", async () => {
  const phone = await createSignedInPhone();
  phone.api.user = buildUser({ roles: ["reporter", "ehs"] });
  await phone.session.engine.refreshReference();

  await phone.restartApp();

  expect(phone.session.viewerStore.getState().user.roles).toContain("ehs");
});
