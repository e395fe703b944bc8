import { useCallback } from "react";

import type { FileUpload } from "@/lib/api/authorized-api";

import { useSession } from "./use-session";

/** Native `fetch` cannot send a file by its URI, so uploads do not use the API client. */
export function useUploadFile(): (upload: FileUpload) => Promise<unknown> {
  const { api } = useSession();
  return useCallback((upload) => api.uploadFile(upload), [api]);
}
