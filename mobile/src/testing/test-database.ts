import initSqlJs, { type BindParams, type Database } from "sql.js";

import type { OpenDatabase, SqlConnection } from "@/platform/database";

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** SQLite in memory. As with a file, reopening a database keeps only its committed rows. */
export function createTestDatabaseOpener(): OpenDatabase {
  const databasesByName = new Map<string, Database>();
  const connectionsByName = new Map<string, SqlConnection>();
  return async (name) => {
    const { Database } = await (sqlJs ??= initSqlJs());
    const database = databasesByName.get(name) ?? new Database();
    databasesByName.set(name, database);
    // The savepoint makes ROLLBACK valid whether or not a killed app left a transaction open.
    database.exec("SAVEPOINT reopen; ROLLBACK");

    const runSql = async (sql: string, params?: BindParams) => {
      if (connectionsByName.get(name) !== connection) {
        throw new Error(`Connection to database ${name} is closed`);
      }
      return database.exec(sql, params)[0]?.values ?? [];
    };
    const connection: SqlConnection = {
      query: runSql,
      execute: async (sql) => void (await runSql(sql)),
      close: async () => void connectionsByName.delete(name),
    };
    connectionsByName.set(name, connection);
    return connection;
  };
}
