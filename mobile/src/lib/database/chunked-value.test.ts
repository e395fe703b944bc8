import { createMemoryKeyValueStore } from "@/testing/memory-storage";

import { readChunkedValue, writeChunkedValue } from "./chunked-value";
import { UserCache } from "./user-cache";

const OLD_VALUE = "a".repeat(600_000);
const NEW_VALUE = "b".repeat(600_000);

function createCache() {
  const store = createMemoryKeyValueStore();
  return { store, cache: new UserCache(store, "user-a") };
}

test("a character outside the BMP survives a chunk boundary", async () => {
  const { store, cache } = createCache();
  const { setItem } = store;
  // Native storage holds UTF-8, which cannot encode an unpaired surrogate.
  store.setItem = (key, text) => setItem(key, Buffer.from(text).toString());
  const value = "🚧".repeat(300_000);

  await writeChunkedValue(cache, "key", value);

  expect((await readChunkedValue(cache, "key")) === value).toBe(true);
});

// Three chunks and the manifest make four writes.
test.each([0, 1, 2, 3])("a kill after %i writes leaves the old value", async (writeCount) => {
  const { store, cache } = createCache();
  await writeChunkedValue(cache, "key", OLD_VALUE);
  const { setItem } = store;
  let remainingCount = writeCount;
  store.setItem = (key, text) =>
    remainingCount-- > 0 ? setItem(key, text) : Promise.reject(new Error("App was killed"));

  await expect(writeChunkedValue(cache, "key", NEW_VALUE)).rejects.toThrow("App was killed");

  expect((await readChunkedValue(cache, "key")) === OLD_VALUE).toBe(true);
});

test("a write removes the chunks of the previous value", async () => {
  const { cache } = createCache();
  await writeChunkedValue(cache, "key", OLD_VALUE);

  await writeChunkedValue(cache, "key", "short");

  expect(await cache.listKeys("key.chunk.")).toHaveLength(1);
});
