import { eq } from "drizzle-orm";

import type { Executor } from "./database";
import { syncMetadata } from "./schema";

type MetadataKey = typeof syncMetadata.$inferSelect.key;

export async function readMetadata(executor: Executor, key: MetadataKey): Promise<string | null> {
  const [row] = await executor.select().from(syncMetadata).where(eq(syncMetadata.key, key));
  return row?.value ?? null;
}

/** A null `value` deletes the key. */
export async function writeMetadata(
  executor: Executor,
  key: MetadataKey,
  value: string | null,
): Promise<void> {
  if (value === null) {
    await executor.delete(syncMetadata).where(eq(syncMetadata.key, key));
    return;
  }
  await executor
    .insert(syncMetadata)
    .values({ key, value })
    .onConflictDoUpdate({ target: syncMetadata.key, set: { value } });
}
