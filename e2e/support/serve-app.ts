// Builds the browser preview once and serves it for the end-to-end tests.
import { execFileSync } from "node:child_process";
import http from "node:http";
import path from "node:path";

import sirv from "sirv";

import { CACHE_DIRECTORY, DEV_MOBILE_DIRECTORY } from "../../dev/scripts/paths";
import { API_URL, APP_PORT } from "./addresses";

const outputDirectory = path.join(CACHE_DIRECTORY, `preview-${APP_PORT}`);

execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", outputDirectory], {
  cwd: DEV_MOBILE_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  stdio: "inherit",
});
http.createServer(sirv(outputDirectory, { single: true })).listen(APP_PORT, "localhost");
