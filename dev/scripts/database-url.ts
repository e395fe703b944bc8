export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres:///cordon";

/** Returns the URL of the database `<name>_<suffix>` on the server of DATABASE_URL. */
export function buildDatabaseUrl(suffix: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.toString();
}
