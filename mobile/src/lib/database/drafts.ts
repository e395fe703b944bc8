import { desc, eq, sql } from "drizzle-orm";

import type { Executor } from "./database";
import { drafts } from "./schema";

export interface Draft<Value = unknown> {
  key: string;
  value: Value;
}

export async function readDraft(executor: Executor, key: string): Promise<unknown> {
  const [row] = await executor.select().from(drafts).where(eq(drafts.key, key));
  return row?.value ?? null;
}

/** Returns the most recently written draft first. */
export function listDrafts(executor: Executor, keyPrefix: string): Promise<Draft[]> {
  return executor
    .select()
    .from(drafts)
    .where(sql`instr(${drafts.key}, ${keyPrefix}) = 1`)
    .orderBy(desc(sql`rowid`));
}

export async function deleteDraft(executor: Executor, key: string): Promise<void> {
  await executor.delete(drafts).where(eq(drafts.key, key));
}

export async function writeDraft(executor: Executor, key: string, value: unknown): Promise<void> {
  // A new row gets the highest rowid, which orders drafts without the device clock.
  await deleteDraft(executor, key);
  await executor.insert(drafts).values({ key, value });
}
