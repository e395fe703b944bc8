import type { UseQueryResult } from "@tanstack/react-query";

import { loadPhotoUri, type PhotoSize } from "@/lib/photos/photo-files";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";

export function usePhotoSource(photoId: string, size: PhotoSize): UseQueryResult<{ uri: string }> {
  return useLocalQuery(queryKeys.photoSource(photoId, size), async (session) => ({
    uri: await loadPhotoUri(session, photoId, size),
  }));
}
