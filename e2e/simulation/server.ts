import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { buildDatabaseUrl } from "../../dev/scripts/database-url";
import { DEV_MANAGE_SCRIPT } from "../../dev/scripts/paths";
import { findPython } from "../../dev/scripts/prerequisites";

const START_TIMEOUT_MS = 120_000;
const DRAW_JPEG_SCRIPT =
  "import sys; from PIL import Image; Image.radial_gradient('L').save(sys.stdout.buffer, 'JPEG')";

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

/** The real server, as a child process with its own port, database and photo directory. */
export class Server {
  readonly url: string;
  readonly logPath: string;
  readonly jpegBytes: Buffer<ArrayBuffer>;
  /** Resolves when the server answers. A kill replaces it. */
  ready: Promise<void>;
  private readonly python = findPython();
  private readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), "cordon-simulation-"));
  private readonly databaseUrl = buildDatabaseUrl("simulation");
  private readonly backupPath = path.join(this.directory, "backup.dump");
  private readonly env: NodeJS.ProcessEnv;
  private process: ChildProcess | null = null;

  private constructor(private readonly port: number) {
    this.url = `http://127.0.0.1:${port}`;
    this.logPath = path.join(this.directory, "server.log");
    this.env = {
      ...process.env,
      DATABASE_URL: this.databaseUrl,
      PUBLIC_URL: this.url,
      PHOTO_DIRECTORY: path.join(this.directory, "photos"),
    };
    this.jpegBytes = execFileSync(this.python, ["-c", DRAW_JPEG_SCRIPT]);
    this.runCommand("prepare_database", "--recreate", "--no-seed");
    process.on("exit", () => this.process?.kill("SIGKILL"));
    this.ready = this.startProcess();
  }

  static async start(): Promise<Server> {
    const server = new Server(await findFreePort());
    await server.ready;
    return server;
  }

  /** Kills the process after `delayMs`, in the middle of its requests, and starts a new one. */
  scheduleKill(delayMs: number): void {
    this.ready = this.ready.then(async () => {
      await sleep(delayMs);
      await this.killProcess();
      await this.startProcess();
    });
  }

  createBackup(): void {
    execFileSync("pg_dump", ["--format=custom", `--file=${this.backupPath}`, this.databaseUrl]);
  }

  /** Follows the operator's procedure: stop, restore, replace the sync epoch, start. */
  async restoreBackup(): Promise<void> {
    await this.killProcess();
    execFileSync("pg_restore", ["--clean", `--dbname=${this.databaseUrl}`, this.backupPath]);
    this.runCommand("replace_sync_epoch");
    await this.startProcess();
  }

  /** Sends a request that no fault affects: a POST when there is a `body`. */
  async request<Result>(urlPath: string, accessToken?: string, body?: object): Promise<Result> {
    const response = await fetch(this.url + urlPath, {
      method: body ? "POST" : "GET",
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${urlPath} answered ${response.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  async stop({ keepsFiles }: { keepsFiles: boolean }): Promise<void> {
    await this.ready;
    await this.killProcess();
    if (!keepsFiles) {
      fs.rmSync(this.directory, { recursive: true });
    }
  }

  private runCommand(...commandArguments: string[]): void {
    execFileSync(this.python, [DEV_MANAGE_SCRIPT, ...commandArguments], { env: this.env });
  }

  private async startProcess(): Promise<void> {
    const logFile = fs.openSync(this.logPath, "a");
    this.process = spawn(this.python, [DEV_MANAGE_SCRIPT, "serve", `--port=${this.port}`], {
      env: this.env,
      stdio: ["ignore", logFile, logFile],
    });
    fs.closeSync(logFile);
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await fetch(`${this.url}/health`).catch(() => null))?.ok) {
      if (this.process.exitCode !== null || Date.now() > deadline) {
        throw new Error(`Server did not start on port ${this.port}; see ${this.logPath}`);
      }
      await sleep(100);
    }
  }

  private async killProcess(): Promise<void> {
    if (this.process?.kill("SIGKILL")) {
      await once(this.process, "exit");
    }
  }
}
