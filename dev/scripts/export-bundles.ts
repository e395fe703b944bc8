// Exports the Android and iOS bundles, and fails if either is too large or contains dev or test code.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { exitWithMessage } from "./prerequisites";

const PLATFORMS = ["android", "ios"];
// Source maps give paths from the repository root.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|mobile\/src\/testing)\//;
const ENTRY_SOURCE = "/mobile/index.ts";
const MAX_BYTECODE_MEGABYTES = 7.5;

const outputDirectory = path.join(CACHE_DIRECTORY, "bundles");

function exportBundles(): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--source-maps", "--output-dir", outputDirectory],
    // The Hermes compiler has no Linux build for Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  ];
  execFileSync("npx", ["expo", "export", ...options], {
    cwd: path.join(ROOT_DIRECTORY, "mobile"),
    env: { EXPO_PUBLIC_API_URL: "https://cordon.example.com", ...process.env },
    stdio: "inherit",
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith(".map"));
  if (!mapName) exitWithMessage(`No source map in ${directory}`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(fs.readFileSync(mapPath, "utf8")) as { sources: string[] };
  if (!sources.includes(ENTRY_SOURCE)) exitWithMessage(`${mapPath} does not list ${ENTRY_SOURCE}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  const bundlePath = mapPath.replace(/\.map$/, "");
  const megabytes = fs.statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, none from dev/`);
  if (bundlePath.endsWith(".hbc") && megabytes >= MAX_BYTECODE_MEGABYTES) {
    exitWithMessage(`The ${platform} bytecode must be under ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
