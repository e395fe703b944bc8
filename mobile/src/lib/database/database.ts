import { Mutex } from "async-mutex";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";

import type { OpenDatabase, SqlConnection } from "@/platform/database";

import migrations from "./migrations/statements.json";

/** Builds and runs queries. Valid only inside the `read` or `write` callback that received it. */
export type Executor = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

/** Keeps a multi-row statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;
/** The mutex serves higher priorities first; its default is 0. */
const LOW_PRIORITY = -1;

export function splitIntoChunks<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_value, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** One connection with serialised access: overlapping transactions roll each other back. */
export class Database {
  private readonly mutex = new Mutex();
  private readonly executor: Executor;

  private constructor(private readonly connection: SqlConnection) {
    this.executor = drizzle(
      async (sql, params, method) => {
        const rows = await connection.query(sql, params);
        return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
      },
      // The driver reads `casing` only from its third argument.
      undefined,
      { casing: "snake_case" },
    );
  }

  static async open(openDatabase: OpenDatabase, name: string): Promise<Database> {
    const database = new Database(await openDatabase(name));
    try {
      await database.applyMigrations();
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  read<Result>(runQueries: (executor: Executor) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => runQueries(this.executor));
  }

  /** Runs `runQueries` as one transaction. */
  write<Result>(runQueries: (executor: Executor) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.executor.transaction(runQueries));
  }

  /** As `write`, but every waiting `read` and `write` goes first. */
  writeWhenIdle<Result>(runQueries: (executor: Executor) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.executor.transaction(runQueries), LOW_PRIORITY);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close(), LOW_PRIORITY);
  }

  private async applyMigrations(): Promise<void> {
    const rows = await this.connection.query("PRAGMA user_version", []);
    const appliedCount = Number(rows[0]?.[0]);
    if (appliedCount < migrations.length) {
      await this.write(async () => {
        await this.connection.execute(migrations.slice(appliedCount).flat().join("\n"));
        await this.connection.execute(`PRAGMA user_version = ${migrations.length}`);
      });
    }
  }
}
