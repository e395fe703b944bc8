import { createMemoryKeyValueStore } from "@/testing/memory-storage";

import { readStoredCopy, writeStoredCopy } from "./stored-copies";
import { UserCache } from "./user-cache";

const COPY = { data: { openCount: 3 }, asOf: "2026-01-10T10:00:00.000Z" };

test("one user cannot read another user's copy", async () => {
  const store = createMemoryKeyValueStore();

  await writeStoredCopy(new UserCache(store, "user-a"), "dashboard", COPY);

  expect(await readStoredCopy(new UserCache(store, "user-b"), "dashboard")).toBeNull();
});

test("only the 24 most recent copies are kept", async () => {
  const cache = new UserCache(createMemoryKeyValueStore(), "user-a");

  for (let index = 0; index < 25; index++) {
    await writeStoredCopy(cache, `key-${index}`, COPY);
  }

  const copies = [await readStoredCopy(cache, "key-0"), await readStoredCopy(cache, "key-1")];
  expect(copies).toEqual([null, COPY]);
});
