import { REQUEST_TIMEOUT_MS } from "@/lib/api/transport";
import { createSignedInPhone } from "@/testing/test-phone";

import { startSyncScheduler, SYNC_INTERVAL_MS } from "./sync-scheduler";

let phone;
let stopScheduler;

async function startScheduler() {
  stopScheduler = startSyncScheduler(phone.session, phone.session.engine);
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(async () => {
  phone = await createSignedInPhone();
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

test("syncs at launch", async () => {
  await phone.reportHazard();

  await startScheduler();

  expect(phone.api.pushedChanges).toHaveLength(1);
});

test("syncs on reconnection", async () => {
  await startScheduler();
  await phone.reportHazard();

  phone.networkListeners.forEach((listener) => listener(true));
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.api.pushedChanges).toHaveLength(1);
});

test("syncs on a timer", async () => {
  await startScheduler();
  await phone.reportHazard();

  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect(phone.api.pushedChanges).toHaveLength(1);
});

test("a request that hangs times out and is sent again", async () => {
  await phone.reportHazard();
  const push = phone.api.on("POST /sync/push", () => new Promise(() => undefined));
  await startScheduler();
  phone.api.on("POST /sync/push", push);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2_000);

  expect(phone.api.pushedChanges).toHaveLength(1);
});
