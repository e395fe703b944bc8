import { defineConfig } from "@playwright/test";

import { API_URL, APP_URL, usesRunningServers } from "./e2e/support/addresses";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { actionTimeout: 30_000, screenshot: "only-on-failure" },
  webServer: usesRunningServers
    ? []
    : [
        { command: "tsx e2e/support/serve-api.ts", url: `${API_URL}/health`, timeout: 120_000 },
        { command: "tsx e2e/support/serve-app.ts", url: APP_URL, timeout: 600_000 },
      ],
});
