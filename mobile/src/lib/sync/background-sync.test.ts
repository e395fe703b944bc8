import { getSessionManager } from "@/lib/auth/shared-session-manager";
import { createFakeApi } from "@/testing/fake-api";
import { createSignedInPhone, TestPhone } from "@/testing/test-phone";

import { runBackgroundSync } from "./background-sync";

jest.mock("@/lib/ids", () => ({ createId: () => crypto.randomUUID() }));

test("a background launch sends the report and its photo", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard({ photoIds: [await phone.attachPhoto()] });

  await runBackgroundSync(phone.services);

  await phone.restartApp();
  expect(phone.syncStatus).toMatchObject({ unsentCount: 0, photoCount: 0 });
});

test("the background task shares the running app's database connection", async () => {
  const phone = await createSignedInPhone();
  await getSessionManager(phone.services).restoreSession();
  const openDatabase = jest.spyOn(phone.services, "openDatabase");

  await runBackgroundSync(phone.services);

  expect(openDatabase).not.toHaveBeenCalled();
});

test("a background launch sends nothing when nobody is signed in", async () => {
  const phone = new TestPhone(createFakeApi());

  await runBackgroundSync(phone.services);

  expect(phone.api.requests).toEqual([]);
});
