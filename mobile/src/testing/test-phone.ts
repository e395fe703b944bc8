import { randomUUID } from "node:crypto";

import { SessionManager } from "@/lib/auth/session-manager";
import type { UserSession } from "@/lib/auth/user-session";
import type { ChangePayloads } from "@/lib/hazards/changes";
import { readHazards } from "@/lib/hazards/hazard-store";
import { listHazards } from "@/lib/hazards/list-queries";
import type { HazardListFilter, LocalHazard, OutboxEntry } from "@/lib/hazards/types";
import { attachPhoto } from "@/lib/photos/photo-files";
import { listPhotoUploads } from "@/lib/photos/upload-queue";
import { readOutbox } from "@/lib/sync/outbox";
import { type ChangeSubmission, submitChange } from "@/lib/sync/submit-change";

import { buildReportPayload } from "./factories";
import { createFakeApi, type FakeApi } from "./fake-api";
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from "./memory-storage";
import { createTestDatabaseOpener } from "./test-database";

/** The data layer without React. Nothing syncs until the test calls `sync`. */
export class TestPhone {
  clockOffsetMs = 0;
  isOnline = true;
  manager: SessionManager;
  readonly networkListeners = new Set<(isOnline: boolean) => void>();
  readonly reportedErrors: unknown[] = [];
  readonly services;

  constructor(readonly api: FakeApi) {
    this.services = {
      apiUrl: "http://cordon.test",
      fetch: api.fetch,
      openDatabase: createTestDatabaseOpener(),
      keyValueStore: createMemoryKeyValueStore(),
      secureStore: createMemorySecureStore(),
      files: createMemoryFileStore(),
      network: {
        isOnline: async () => this.isOnline,
        subscribe: (listener: (isOnline: boolean) => void) => {
          this.networkListeners.add(listener);
          return () => void this.networkListeners.delete(listener);
        },
      },
      crashReporter: {
        setUserId: () => undefined,
        captureError: (error: unknown) => void this.reportedErrors.push(error),
      },
    };
    this.manager = this.createManager();
  }

  get session(): UserSession {
    return this.manager.store.getState().session!;
  }

  get syncStatus() {
    return this.session.syncStore.getState();
  }

  /** Signs `api.user` in, and syncs. */
  async signIn(): Promise<void> {
    await this.manager.verifyCode(this.api.user.email, "123456");
    await this.sync();
  }

  async restartApp(): Promise<void> {
    this.manager = this.createManager();
    await this.manager.restoreSession();
  }

  /** Also waits for the photo uploads, and for a sign-out that the sync caused. */
  async sync(): Promise<void> {
    const { engine } = this.session;
    await engine.sync();
    await engine.waitForUploads();
    await this.manager.waitUntilIdle();
  }

  async submit(submission: ChangeSubmission): Promise<void> {
    await submitChange(this.session, submission);
  }

  attachPhoto(): Promise<string> {
    const imagePicker = { encodeJpeg: async (uri: string) => ({ uri, width: 1, height: 1 }) };
    return attachPhoto(this.session, imagePicker, "file:///cache/camera.jpg");
  }

  /** Saves a report, by default without photos, and returns its hazard id. */
  async reportHazard(overrides: Partial<ChangePayloads["create_hazard"]> = {}): Promise<string> {
    const hazardId = randomUUID();
    await this.submit({ hazardId, type: "create_hazard", payload: buildReportPayload(overrides) });
    return hazardId;
  }

  async readHazard(hazardId: string): Promise<LocalHazard | undefined> {
    const { database, viewerStore } = this.session;
    const viewer = viewerStore.getState();
    return (await database.read((executor) => readHazards(executor, viewer, [hazardId])))[0];
  }

  listHazards(filter: HazardListFilter = {}) {
    const { database, viewerStore } = this.session;
    return database.read((executor) => listHazards(executor, viewerStore.getState().user, filter));
  }

  readOutbox(): Promise<OutboxEntry[]> {
    return this.session.database.read((executor) => readOutbox(executor));
  }

  listPhotoUploads() {
    return this.session.database.read((executor) => listPhotoUploads(executor));
  }

  private createManager(): SessionManager {
    return new SessionManager({
      services: this.services,
      createId: randomUUID,
      getDeviceTime: () => Date.now() + this.clockOffsetMs,
    });
  }
}

export async function createSignedInPhone(
  options: Parameters<typeof createFakeApi>[0] = {},
): Promise<TestPhone> {
  const phone = new TestPhone(createFakeApi(options));
  await phone.signIn();
  return phone;
}
