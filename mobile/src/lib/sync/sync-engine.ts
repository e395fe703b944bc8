import { millisecondsInDay } from "date-fns/constants";

import { NetworkError } from "@/lib/api/errors";
import { writeMetadata } from "@/lib/database/sync-metadata";
import { deleteSyncedHazards } from "@/lib/hazards/hazard-store";
import { evictPhotoFiles } from "@/lib/photos/photo-files";
import { uploadDuePhotos } from "@/lib/photos/upload-queue";

import { readServerTime } from "./clock";
import { CoalescedTask } from "./coalesced-task";
import { type SyncContext, writeRecords } from "./context";
import { refreshOpenSummaries } from "./open-summaries";
import { pullHazards } from "./pull";
import { pushOutbox } from "./push";
import { refreshReference } from "./reference";

const FINISHED_HAZARD_RETENTION_MS = 90 * millisecondsInDay;

/**
 * Push, pull and photo upload are three independent tasks, so a new report waits neither for a
 * long first pull nor for a photo.
 */
export class SyncEngine {
  private readonly pushTask = new CoalescedTask(() => pushOutbox(this.context));
  private readonly pullTask = new CoalescedTask(() => this.pullEverything());
  private readonly uploadTask = new CoalescedTask(() => this.uploadPhotos());
  private readonly referenceTask = new CoalescedTask(() => refreshReference(this.context));
  private activeSyncCount = 0;
  private lastDailyRefreshAt: number | null = null;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {}

  /** Pushes, pulls and starts the photo uploads. Never rejects: the outcome is in the sync store. */
  async sync(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const { syncStore } = this.context;
    this.activeSyncCount += 1;
    syncStore.setState({ isSyncing: true });
    try {
      await this.exchangeChanges();
    } catch (error) {
      this.recordFailure(error);
    } finally {
      this.activeSyncCount -= 1;
      syncStore.setState({ isSyncing: this.activeSyncCount > 0 });
    }
  }

  /** Resolves when the photos that are due have had their attempt. */
  waitForUploads(): Promise<void> {
    return this.uploadTask.waitUntilIdle();
  }

  /** Never rejects: without a connection the cached lists stay as they are. */
  async refreshReference(): Promise<void> {
    await this.referenceTask.run().catch((error: unknown) => this.recordFailure(error));
  }

  /** Cancels the requests in flight, and resolves when no task uses the database any more. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.context.api.cancelRequests();
    const tasks = [this.pushTask, this.referenceTask, this.pullTask, this.uploadTask];
    for (const task of tasks) {
      await task.waitUntilIdle();
    }
  }

  private async exchangeChanges(): Promise<void> {
    // A server error in one step must not stop the others. A lost connection stops them all.
    const serverErrors: unknown[] = [];
    for (const task of [this.pushTask, this.pullTask]) {
      await task.run().catch((error: unknown) => {
        if (error instanceof NetworkError) {
          throw error;
        }
        serverErrors.push(error);
      });
    }
    // The server has just answered, so a failed upload counts as an attempt.
    void this.uploadTask.run();
    if (serverErrors.length > 0) {
      throw serverErrors[0];
    }
    const { syncStore, notifyChange } = this.context;
    if (syncStore.getState().lastError !== null) {
      syncStore.setState({ lastError: null });
      notifyChange("server");
    }
  }

  private async pullEverything(): Promise<void> {
    const { context } = this;
    const now = context.getDeviceTime();
    // The absolute difference also covers a device clock that was moved back.
    const isDailyRefreshDue =
      this.lastDailyRefreshAt === null ||
      Math.abs(now - this.lastDailyRefreshAt) >= millisecondsInDay;
    // The lists come first, so that a new user can report during a long first pull.
    if (isDailyRefreshDue) {
      await this.referenceTask.run();
    }
    const { hasChanges, wasReset } = await pullHazards(context);
    if (hasChanges) {
      context.notifyChange("server");
    }
    if (wasReset) {
      this.lastDailyRefreshAt = null;
      await this.referenceTask.run();
      // After a restore, the pull may have queued reports that the backup lacks.
      await this.pushTask.run();
    }
    await refreshOpenSummaries(context);
    if (isDailyRefreshDue || wasReset) {
      await this.pruneStorage();
      this.lastDailyRefreshAt = now;
    }
    const lastSyncedAt = new Date(context.getDeviceTime()).toISOString();
    await context.database.write((executor) =>
      writeMetadata(executor, "lastSyncedAt", lastSyncedAt),
    );
    context.syncStore.setState({ lastSyncedAt });
  }

  private async pruneStorage(): Promise<void> {
    await writeRecords(this.context, async (executor) =>
      deleteSyncedHazards(
        executor,
        (await readServerTime(executor)) - FINISHED_HAZARD_RETENTION_MS,
      ),
    );
    await evictPhotoFiles(this.context);
  }

  private async uploadPhotos(): Promise<void> {
    try {
      if ((await uploadDuePhotos(this.context)) > 0) {
        // The pull brings the photos' `uploaded` flags.
        await this.pullTask.run();
      }
    } catch (error) {
      this.recordFailure(error);
    }
  }

  private recordFailure(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    const { syncStore, crashReporter } = this.context;
    const lastError = error instanceof NetworkError ? "offline" : "server";
    // One report per outage, not one per retry.
    if (lastError === "server" && syncStore.getState().lastError !== "server") {
      crashReporter.captureError(error, "sync");
    }
    syncStore.setState({ lastError });
  }
}
