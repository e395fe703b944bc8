import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { BACKEND_DIRECTORY } from "./paths";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the interpreter of the server's Poetry environment, or exits naming what is missing. */
export function findPython(): string {
  const poetry = spawnSync("poetry", ["env", "info", "--executable"], {
    cwd: BACKEND_DIRECTORY,
    encoding: "utf8",
  });
  if (poetry.error) {
    exitWithMessage("Poetry is not on PATH. Install Poetry 2, then run: poetry -C backend install");
  }
  const python = poetry.stdout.trim();
  if (poetry.status !== 0 || spawnSync(python, ["-c", "import django"]).status !== 0) {
    exitWithMessage("The server's packages are not installed. Run: poetry -C backend install");
  }
  return python;
}

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find((candidate) => fs.existsSync(candidate)) ??
    exitWithMessage("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.")
  );
}
