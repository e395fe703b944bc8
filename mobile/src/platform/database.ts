export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. The caller serialises access and issues BEGIN and COMMIT itself. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of values in column order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export type OpenDatabase = (name: string) => Promise<SqlConnection>;
