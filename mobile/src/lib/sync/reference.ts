import { unwrapChangedResponse, unwrapResponse } from "@/lib/api/client";
import { NetworkError } from "@/lib/api/errors";
import type { Reference } from "@/lib/api/types";
import { readChunkedValue, writeChunkedValue } from "@/lib/database/chunked-value";
import type { UserCache } from "@/lib/database/user-cache";

import type { SyncContext } from "./context";

const REFERENCE_KEY = "reference";
const REFERENCE_ETAG_KEY = "reference-etag";

export function readStoredReference(cache: UserCache): Promise<Reference | null> {
  return readChunkedValue<Reference>(cache, REFERENCE_KEY);
}

/** Fetches the reference lists, and the user's own roles and plants. */
export async function refreshReference(context: SyncContext): Promise<void> {
  const { api, cache, crashReporter, viewerStore } = context;
  const hasReference = viewerStore.getState().reference !== null;
  const etag = hasReference ? await cache.read<string>(REFERENCE_ETAG_KEY) : null;
  const [response, user] = await Promise.all([
    unwrapChangedResponse(api.client.GET("/reference", { headers: { "If-None-Match": etag } })),
    unwrapResponse(api.client.GET("/me")),
  ]);
  const currentUser = viewerStore.getState().user;
  if (user?.id !== currentUser.id) {
    throw new NetworkError(`GET /me response does not describe user ${currentUser.id}`);
  }
  if (JSON.stringify(user) !== JSON.stringify(currentUser)) {
    viewerStore.setState({ user });
  }
  if (response !== null) {
    viewerStore.setState({ reference: response.data });
    try {
      await writeChunkedValue(cache, REFERENCE_KEY, response.data);
      await cache.write(REFERENCE_ETAG_KEY, response.etag);
    } catch (error) {
      // A full store must not stop the pull that follows.
      crashReporter.captureError(error, "sync");
    }
  }
}
