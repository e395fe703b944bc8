import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

// Inherited by serve-api.ts: the scenarios show the sample company.
process.env.E2E_SEED_DATABASE = "1";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.scenario.ts",
  // Two tests that sign the same sample user in at once would invalidate each other's code.
  fullyParallel: false,
  timeout: 900_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" } },
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: "../.." })),
});
