import { getTableName } from "drizzle-orm";

import { createTestDatabaseOpener } from "@/testing/test-database";

import { Database } from "./database";
import { listDrafts, readDraft, writeDraft } from "./drafts";
import * as schema from "./schema";

const openTestDatabase = (opener = createTestDatabaseOpener()) => Database.open(opener, "test.db");
const listKeys = async (database, keyPrefix = "") =>
  (await database.read((executor) => listDrafts(executor, keyPrefix))).map(({ key }) => key);

test.each(Object.values(schema).map((table) => [getTableName(table), table]))(
  "the migrations create every column of %s",
  async (_name, table) => {
    const database = await openTestDatabase();

    expect(await database.read((executor) => executor.select().from(table))).toEqual([]);
  },
);

test("a failing transaction does not roll back an overlapping one", async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.write(async (executor) => {
      await writeDraft(executor, "rolled-back", 1);
      throw new Error("Failure after the write");
    }),
    database.write((executor) => writeDraft(executor, "committed", 2)),
  ]);

  expect(await listKeys(database)).toEqual(["committed"]);
});

test("a read goes before an idle write that was queued earlier", async () => {
  const database = await openTestDatabase();

  const [, , keys] = await Promise.all([
    database.write((executor) => writeDraft(executor, "running", 1)),
    database.writeWhenIdle((executor) => writeDraft(executor, "idle", 2)),
    listKeys(database),
  ]);

  expect(keys).toEqual(["running"]);
});

test("a draft survives the app being killed", async () => {
  const opener = createTestDatabaseOpener();
  const draft = { description: "Oil by the", photoIds: ["photo-1"] };
  await (await openTestDatabase(opener)).write((executor) => writeDraft(executor, "report", draft));

  const database = await openTestDatabase(opener);

  expect(await database.read((executor) => readDraft(executor, "report"))).toEqual(draft);
});

test("drafts are listed by prefix, last written first", async () => {
  const database = await openTestDatabase();

  for (const key of ["report:a", "report:b", "action:c", "report:a"]) {
    await database.write((executor) => writeDraft(executor, key, {}));
  }

  expect(await listKeys(database, "report:")).toEqual(["report:a", "report:b"]);
});
