import { and, desc, eq, inArray, notExists, notInArray, sql } from "drizzle-orm";

import { unwrapResponse } from "@/lib/api/client";
import { splitIntoChunks } from "@/lib/database/database";
import { drafts, photoFiles, photoUploads } from "@/lib/database/schema";
import type { SyncContext } from "@/lib/sync/context";
import type { ImagePicker } from "@/platform/image-picker";

export type PhotoSize = "thumbnail" | "full";

const MAX_EDGE_PIXELS = 2048;
/** About 200 MB of full-size photos and 60 MB of thumbnails. */
const CACHED_FILE_LIMITS: Record<PhotoSize, number> = { full: 400, thumbnail: 2000 };

/** The path is relative, because iOS moves the app's container on updates. */
export function getPhotoPath(context: SyncContext, photoId: string, size: PhotoSize): string {
  return `users/${context.viewerStore.getState().user.id}/${size}/${photoId}.jpg`;
}

/** Call it before writing the file, so that eviction knows every file, even after a crash. */
async function registerFile(context: SyncContext, photoId: string, size: PhotoSize) {
  const path = getPhotoPath(context, photoId, size);
  // A list downloads a screenful of thumbnails at once, and the next tap must not wait for them.
  await context.database.writeWhenIdle(async (executor) => {
    // A new row gets the highest rowid, which orders the files by age.
    await executor.delete(photoFiles).where(eq(photoFiles.path, path));
    await executor.insert(photoFiles).values({ path, photoId, size });
  });
  return path;
}

/** Re-encodes a picked image, copies it out of the cache directory, and returns its photo id. */
export async function attachPhoto(
  context: SyncContext,
  imagePicker: Pick<ImagePicker, "encodeJpeg">,
  sourceUri: string,
): Promise<string> {
  const { uri } = await imagePicker.encodeJpeg(sourceUri, MAX_EDGE_PIXELS);
  const photoId = context.createId();
  await context.files.importFile(uri, await registerFile(context, photoId, "full"));
  return photoId;
}

/** Returns the URI of a local file. A photo that is not on the phone is downloaded and kept. */
export async function loadPhotoUri(
  context: SyncContext,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  const { api, files } = context;
  const path = getPhotoPath(context, photoId, size);
  const localUri =
    (await files.getUri(path)) ?? (await files.getUri(getPhotoPath(context, photoId, "full")));
  if (localUri !== null) {
    return localUri;
  }
  const bytes = await unwrapResponse(
    api.client.GET("/photos/{id}", {
      params: { path: { id: photoId }, query: size === "thumbnail" ? { size } : {} },
      parseAs: "arrayBuffer",
    }),
  );
  await files.writeBytes(await registerFile(context, photoId, size), new Uint8Array(bytes));
  const uri = await files.getUri(path);
  if (uri === null) {
    throw new Error(`Photo file ${path} is absent after it was written`);
  }
  return uri;
}

/** Deletes the oldest files beyond `limits`. A photo of a draft or an unsent change always stays. */
export async function evictPhotoFiles(
  { database, files }: SyncContext,
  limits: Record<PhotoSize, number> = CACHED_FILE_LIMITS,
): Promise<void> {
  for (const size of ["full", "thumbnail"] as const) {
    const evictableRows = await database.read((executor) =>
      executor
        .select({ path: photoFiles.path })
        .from(photoFiles)
        .where(
          and(
            eq(photoFiles.size, size),
            notInArray(
              photoFiles.photoId,
              executor.select({ id: photoUploads.id }).from(photoUploads),
            ),
            notExists(
              executor
                .select({ key: drafts.key })
                .from(drafts)
                .where(sql`instr(${drafts.value}, ${photoFiles.photoId}) > 0`),
            ),
          ),
        )
        .orderBy(desc(sql`rowid`)),
    );
    const paths = evictableRows.slice(limits[size]).map((row) => row.path);
    for (const path of paths) {
      await files.deleteFile(path);
    }
    await database.write(async (executor) => {
      for (const chunk of splitIntoChunks(paths)) {
        await executor.delete(photoFiles).where(inArray(photoFiles.path, chunk));
      }
    });
  }
}
