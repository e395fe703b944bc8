import { randomUUID } from "node:crypto";

import { SessionManager } from "@/lib/auth/session-manager";
import type { UserSession } from "@/lib/auth/user-session";
import type { OpenDatabase } from "@/platform/database";
import type { UploadRequest, UploadResponse } from "@/platform/files";
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from "@/testing/memory-storage";
import { createTestDatabaseOpener } from "@/testing/test-database";

import type { SiteUser } from "../support/api";
import type { FaultyNetwork } from "./faulty-network";
import type { Server } from "./server";

/** A phone that runs the app's real session manager and sync engine. Its storage survives a kill. */
export class Device {
  clockOffsetMs = 0;
  session!: UserSession;
  /** True from a kill until `launchApp`. */
  isKilled = false;
  /** The app is killed just before this many further SQL statements have run. */
  statementsUntilKill = Infinity;
  private readonly openDatabase = createTestDatabaseOpener();
  private readonly keyValueStore = createMemoryKeyValueStore();
  private readonly secureStore = createMemorySecureStore();
  private readonly files = createMemoryFileStore((request) => this.uploadFile(request));

  constructor(
    readonly name: string,
    readonly user: SiteUser,
    readonly network: FaultyNetwork,
    private readonly server: Server,
  ) {}

  async signIn(): Promise<void> {
    const manager = this.createManager();
    const { email } = this.user;
    await manager.requestCode(email);
    const [message] = await this.server.request<{ body: string }[]>(`/dev/emails?to=${email}`);
    await manager.verifyCode(email, /\b\d{6}\b/.exec(message?.body ?? "")?.[0] ?? "");
    this.adoptSession(manager);
    await this.session.engine.sync();
  }

  /** Starts the app again after a kill, from what it had committed. */
  async launchApp(): Promise<void> {
    await this.session.engine.stop();
    this.isKilled = false;
    this.statementsUntilKill = Infinity;
    const manager = this.createManager();
    await manager.restoreSession();
    this.adoptSession(manager);
  }

  private adoptSession(manager: SessionManager): void {
    const { session } = manager.store.getState();
    if (session === null) {
      throw new Error(`Device ${this.name} was signed out`);
    }
    this.session = session;
  }

  private createManager(): SessionManager {
    return new SessionManager({
      createId: randomUUID,
      getDeviceTime: () => Date.now() + this.clockOffsetMs,
      services: {
        apiUrl: this.server.url,
        fetch: this.network.fetch,
        openDatabase: this.openKillableDatabase,
        keyValueStore: this.keyValueStore,
        secureStore: this.secureStore,
        files: this.files,
        network: { isOnline: async () => this.network.isOnline, subscribe: () => () => undefined },
        crashReporter: { setUserId: () => undefined, captureError: () => undefined },
      },
    });
  }

  /** A kill falls between two statements, so it can interrupt any transaction. */
  private readonly openKillableDatabase: OpenDatabase = async (name) => {
    const connection = await this.openDatabase(name);
    return {
      ...connection,
      query: async (sql, params) => {
        this.statementsUntilKill -= 1;
        if (this.statementsUntilKill <= 0) {
          this.isKilled = true;
          this.session.api.cancelRequests();
          throw new Error(`App on device ${this.name} was killed`);
        }
        return connection.query(sql, params);
      },
    };
  };

  private async uploadFile({
    url,
    headers,
    fields,
    signal,
  }: UploadRequest): Promise<UploadResponse> {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append("file", new Blob([this.server.jpegBytes], { type: "image/jpeg" }));
    const request = new Request(url, { method: "POST", headers, body, signal });
    const response = await this.network.fetch(request);
    return { status: response.status, body: await response.text() };
  }
}
