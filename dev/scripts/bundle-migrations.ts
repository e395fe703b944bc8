/** Collects the app's SQL migrations in one JSON file, which Metro, Jest and Node can all import. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import { readMigrationFiles } from "drizzle-orm/migrator";

const migrationDirectory = path.join(__dirname, "../../mobile/src/lib/database/migrations");
const statements = readMigrationFiles({ migrationsFolder: migrationDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

writeFileSync(
  path.join(migrationDirectory, "statements.json"),
  `${JSON.stringify(statements, null, 2)}\n`,
);
