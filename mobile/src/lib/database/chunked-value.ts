import type { UserCache } from "./user-cache";

/**
 * Android cannot read back an AsyncStorage value over about 2 MB. A UTF-16 code unit takes at most
 * 3 bytes, so a chunk stays under 1 MB.
 */
const CHUNK_LENGTH = 250_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

interface Manifest {
  generation: number;
  chunkKeys: string[];
}

function getManifestKey(key: string): string {
  return `${key}.manifest`;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    // Native storage would replace each half of a split surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end += 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export async function readChunkedValue<Value>(
  cache: UserCache,
  key: string,
): Promise<Value | null> {
  const manifest = await cache.read<Manifest>(getManifestKey(key));
  if (manifest === null) return null;
  const chunks = await Promise.all(manifest.chunkKeys.map((chunkKey) => cache.readText(chunkKey)));
  return chunks.includes(null) ? null : (JSON.parse(chunks.join("")) as Value);
}

/**
 * Stores a `value` of any size. The manifest is replaced only after every new chunk is written, so
 * an interrupted write leaves the previous value readable. Writes to one `key` must not overlap.
 */
export async function writeChunkedValue(
  cache: UserCache,
  key: string,
  value: unknown,
): Promise<void> {
  const previousManifest = await cache.read<Manifest>(getManifestKey(key));
  const generation = (previousManifest?.generation ?? 0) + 1;
  const chunkKeyPrefix = `${key}.chunk.`;
  const chunkKeys: string[] = [];
  for (const [index, chunk] of splitText(JSON.stringify(value)).entries()) {
    const chunkKey = `${chunkKeyPrefix}${generation}.${index}`;
    await cache.writeText(chunkKey, chunk);
    chunkKeys.push(chunkKey);
  }
  await cache.write(getManifestKey(key), { generation, chunkKeys } satisfies Manifest);
  const storedKeys = await cache.listKeys(chunkKeyPrefix);
  await cache.remove(storedKeys.filter((storedKey) => !chunkKeys.includes(storedKey)));
}
