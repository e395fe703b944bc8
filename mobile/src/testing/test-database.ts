import initSqlJs, { type Database } from "sql.js";

import type { OpenDatabase } from "@/platform/database";

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** SQLite in memory. As with a file, a database keeps its committed rows when it is reopened. */
export function createTestDatabaseOpener(): OpenDatabase {
  const databasesByName = new Map<string, Database>();
  return async (name) => {
    const { Database } = await (sqlJs ??= initSqlJs());
    const previousDatabase = databasesByName.get(name);
    // export() rolls back an open transaction, and close() fails the old connection's queries.
    const database = new Database(previousDatabase?.export());
    previousDatabase?.close();
    databasesByName.set(name, database);

    let isClosed = false;
    const runSql = async (sql: string, params?: Parameters<Database["exec"]>[1]) => {
      if (isClosed || databasesByName.get(name) !== database) {
        throw new Error(`Connection to database ${name} is closed`);
      }
      return database.exec(sql, params)[0]?.values ?? [];
    };
    return {
      query: runSql,
      execute: async (sql) => void (await runSql(sql)),
      close: async () => {
        isClosed = true;
      },
    };
  };
}
