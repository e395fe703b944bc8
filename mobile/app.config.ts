import { createAppConfig } from "./create-app-config.js";

export default createAppConfig({ assetDirectory: "./assets", allowCleartext: false });
