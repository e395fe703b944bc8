import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { PhotoUpload } from "@/lib/hazards/types";
import { discardPhotoUpload, listPhotoUploads, retryPhotoUpload } from "@/lib/photos/upload-queue";

import { queryKeys } from "./query-keys";
import { useLocalMutation } from "./use-local-mutation";
import { useLocalQuery } from "./use-local-query";

/** The photos that the server has not confirmed, of one hazard or of all. */
export function usePhotoUploads(hazardId?: string): UseQueryResult<PhotoUpload[]> {
  return useLocalQuery(queryKeys.photoUploads(hazardId), ({ database }) =>
    database.read((executor) => listPhotoUploads(executor, hazardId)),
  );
}

export function useRetryPhoto(): UseMutationResult<void, Error, string> {
  return useLocalMutation(retryPhotoUpload);
}

export function useDiscardPhoto(): UseMutationResult<void, Error, string> {
  return useLocalMutation(discardPhotoUpload);
}
