import { and, eq, gt, inArray, lte, or, sql } from "drizzle-orm";

import { ApiError, NetworkError } from "@/lib/api/errors";
import type { Executor } from "@/lib/database/database";
import { photoUploads } from "@/lib/database/schema";
import type { PhotoUpload } from "@/lib/hazards/types";
import { type BackoffPolicy, computeRetryDelay } from "@/lib/sync/backoff";
import { type SyncContext, writeRecords } from "@/lib/sync/context";

import { getPhotoPath } from "./photo-files";

export const PHOTO_BACKOFF: BackoffPolicy = { initialDelayMs: 30_000, maxDelayMs: 900_000 };
const MAX_UPLOAD_ATTEMPTS = 10;

/** The same file would get the same answer again. */
const REFUSAL_STATUSES = [403, 404, 409, 413, 415, 422];

type UploadRow = typeof photoUploads.$inferSelect;

const needsUserAction = inArray(photoUploads.state, ["failed", "missing"]);

export function listPhotoUploads(executor: Executor, hazardId?: string): Promise<PhotoUpload[]> {
  return executor
    .select()
    .from(photoUploads)
    .where(hazardId === undefined ? undefined : eq(photoUploads.hazardId, hazardId))
    .orderBy(sql`rowid`);
}

export async function retryPhotoUpload(context: SyncContext, photoId: string): Promise<void> {
  await writeRecords(context, (executor) =>
    executor
      .update(photoUploads)
      .set({ state: "queued", attemptCount: 0, nextAttemptAt: 0 })
      .where(and(eq(photoUploads.id, photoId), needsUserAction)),
  );
}

/** Gives up on a failed or missing photo. */
export async function discardPhotoUpload(context: SyncContext, photoId: string): Promise<void> {
  await writeRecords(context, (executor) =>
    executor.delete(photoUploads).where(and(eq(photoUploads.id, photoId), needsUserAction)),
  );
}

async function updateUpload(context: SyncContext, photoId: string, values: Partial<UploadRow>) {
  await writeRecords(context, (executor) =>
    executor.update(photoUploads).set(values).where(eq(photoUploads.id, photoId)),
  );
}

async function recordFailedAttempt(context: SyncContext, upload: UploadRow, error: unknown) {
  const attemptCount = upload.attemptCount + 1;
  const isRefused = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status);
  const isFinal = isRefused || attemptCount >= MAX_UPLOAD_ATTEMPTS;
  await updateUpload(context, upload.id, {
    state: isFinal ? "failed" : "queued",
    attemptCount,
    nextAttemptAt: context.getDeviceTime() + computeRetryDelay(attemptCount, PHOTO_BACKOFF),
  });
  if (isFinal) {
    context.crashReporter.captureError(error, "sync");
  }
}

async function sendPhoto(context: SyncContext, upload: UploadRow, uri: string): Promise<void> {
  const { id, hazardId, kind } = upload;
  const body = await context.api.uploadFile({
    path: "/photos",
    uri,
    mimeType: "image/jpeg",
    fields: { id, hazardId, kind },
  });
  if (typeof (body as { remoteId?: unknown } | null)?.remoteId !== "string") {
    throw new NetworkError(`Upload response for photo ${id} has no remoteId`);
  }
}

/** Gives each due photo one attempt, and returns the number that the server confirmed. */
export async function uploadDuePhotos(context: SyncContext): Promise<number> {
  const now = context.getDeviceTime();
  const dueUploads = await context.database.read((executor) =>
    executor
      .select()
      .from(photoUploads)
      .where(
        and(
          eq(photoUploads.state, "queued"),
          // A time beyond the longest delay means that the device clock was moved back.
          or(
            lte(photoUploads.nextAttemptAt, now),
            gt(photoUploads.nextAttemptAt, now + PHOTO_BACKOFF.maxDelayMs),
          ),
        ),
      )
      .orderBy(photoUploads.attemptCount, sql`rowid`),
  );

  let uploadedCount = 0;
  for (const upload of dueUploads) {
    const uri = await context.files.getUri(getPhotoPath(context, upload.id, "full"));
    if (uri === null) {
      await updateUpload(context, upload.id, { state: "missing" });
      continue;
    }
    try {
      await sendPhoto(context, upload, uri);
    } catch (error) {
      const isNetworkError = error instanceof NetworkError;
      if (!isNetworkError || (await context.network.isOnline())) {
        await recordFailedAttempt(context, upload, error);
      }
      // The connection may be gone, and attempts without one must not count.
      if (isNetworkError) {
        break;
      }
      continue;
    }
    await writeRecords(context, (executor) =>
      executor.delete(photoUploads).where(eq(photoUploads.id, upload.id)),
    );
    uploadedCount += 1;
  }
  return uploadedCount;
}
