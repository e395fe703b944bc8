import { openDatabaseAsync } from "expo-sqlite";

import type { OpenDatabase, SqlValue } from "../database";

export const openDatabase: OpenDatabase = async (name) => {
  const database = await openDatabaseAsync(name);
  // FULL: a report that the screen calls saved must survive a power loss.
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");

  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
};
