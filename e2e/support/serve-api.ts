// Serves the API for the end-to-end tests on a new database, seeded only if E2E_SEED_DATABASE=1.
import { execFileSync } from "node:child_process";

import { buildDatabaseUrl } from "../../dev/scripts/database-url";
import { DEV_MANAGE_SCRIPT } from "../../dev/scripts/paths";
import { findPython } from "../../dev/scripts/prerequisites";
import { API_PORT, API_URL } from "./addresses";

const python = findPython();
const env = { ...process.env, DATABASE_URL: buildDatabaseUrl("e2e"), PUBLIC_URL: API_URL };

function runCommand(...commandArguments: string[]): void {
  execFileSync(python, [DEV_MANAGE_SCRIPT, ...commandArguments], { env, stdio: "inherit" });
}

const seedOptions = process.env.E2E_SEED_DATABASE === "1" ? [] : ["--no-seed"];
runCommand("prepare_database", "--recreate", ...seedOptions);
runCommand("serve", `--port=${API_PORT}`);
