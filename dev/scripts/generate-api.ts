// `npm run generate:api` writes the files derived from the server; `--check` fails if one is stale.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import openapiTypeScript, { astToString } from "openapi-typescript";

import { DEV_MANAGE_SCRIPT, ROOT_DIRECTORY } from "./paths";
import { exitWithMessage, findPython } from "./prerequisites";

const TYPES_HEADER = "// Generated from backend/openapi.yaml by `npm run generate:api`.\n\n";

async function generateFiles(): Promise<Record<string, string>> {
  const python = findPython();
  const runCommand = (...commandArguments: string[]) =>
    execFileSync(python, [DEV_MANAGE_SCRIPT, ...commandArguments], { encoding: "utf8" });
  const schema = runCommand("spectacular", "--urlconf=config.urls", "--fail-on-warn");
  const types = await openapiTypeScript(schema, { defaultNonNullable: false });
  return {
    "backend/openapi.yaml": schema,
    "mobile/src/lib/api/generated/schema.d.ts": TYPES_HEADER + astToString(types),
    "mobile/src/lib/api/generated/workflow.json": runCommand("export_workflow"),
  };
}

async function updateGeneratedFiles(): Promise<void> {
  const { check } = parseArgs({ options: { check: { type: "boolean" } } }).values;
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (fs.existsSync(filePath) && fs.readFileSync(filePath, "utf8") === content) continue;
    if (check) exitWithMessage(`${relativePath} is stale. Run: npm run generate:api`);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
  }
}

void updateGeneratedFiles();
