import type { ExpoConfig } from "expo/config";

import { createAppConfig } from "../../mobile/create-app-config.js";

// Cleartext lets a phone reach the dev server over the LAN.
const config: ExpoConfig = {
  ...createAppConfig({ assetDirectory: "../../mobile/assets", allowCleartext: true }),
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
};

export default config;
