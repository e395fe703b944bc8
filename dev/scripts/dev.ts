// `npm run dev`: prepares the database, then runs the API server and Expo until Ctrl-C.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { parseArgs } from "node:util";

import { DATABASE_URL } from "./database-url";
import { DEV_MANAGE_SCRIPT, DEV_MOBILE_DIRECTORY } from "./paths";
import { exitWithMessage, findPython } from "./prerequisites";

const API_PORT = 8000;
const PREVIEW_PORT = 8081;

async function requireFreePort(port: number): Promise<void> {
  const server = net.createServer().listen(port, "127.0.0.1");
  await once(server, "listening").catch(() =>
    exitWithMessage(`Port ${port} is in use. Stop the program that listens on it.`),
  );
  await once(server.close(), "close");
}

function printInstructions(apiUrl: string): void {
  console.log(`
Cordon is starting.

  Open      http://localhost:${PREVIEW_PORT} in Chromium, at phone width
  Sign in   pick a test login, or type reporter@cordon.test and the code printed here
  Others    assignee, ehs, hod, management and admin, all @cordon.test
  API       ${apiUrl}
  Stop      Ctrl-C
`);
}

async function runDevelopmentServers(): Promise<void> {
  const { lan: lanAddress } = parseArgs({ options: { lan: { type: "string" } } }).values;
  const python = findPython();
  await requireFreePort(API_PORT);
  await requireFreePort(PREVIEW_PORT);

  const apiUrl = `http://${lanAddress ?? "localhost"}:${API_PORT}`;
  const env = { ...process.env, DATABASE_URL, PUBLIC_URL: apiUrl, EXPO_PUBLIC_API_URL: apiUrl };
  const preparation = spawnSync(python, [DEV_MANAGE_SCRIPT, "prepare_database"], {
    env,
    stdio: "inherit",
  });
  if (preparation.status !== 0) process.exit(1);

  const apiHost = lanAddress ? "0.0.0.0" : "127.0.0.1";
  const apiArguments = ["serve", "--reload", `--host=${apiHost}`, `--port=${API_PORT}`];
  const expoArguments = [
    "start",
    "--port",
    `${PREVIEW_PORT}`,
    lanAddress ? "--lan" : "--localhost",
  ];
  const children = [
    spawn(python, [DEV_MANAGE_SCRIPT, ...apiArguments], {
      env,
      stdio: ["ignore", "inherit", "inherit"],
    }),
    spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
      cwd: DEV_MOBILE_DIRECTORY,
      // Cordon has no Expo account or project, so the CLI needs none of Expo's web services.
      env: { ...env, EXPO_NO_DEPENDENCY_VALIDATION: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "inherit",
    }),
  ];
  printInstructions(apiUrl);

  const stopChildren = () => children.forEach((child) => child.kill());
  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
  for (const child of children) {
    child.on("exit", (exitCode) => {
      if (exitCode && !child.killed) process.exitCode = exitCode;
      stopChildren();
    });
  }
}

void runDevelopmentServers();
