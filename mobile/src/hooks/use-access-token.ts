import { useCallback } from "react";

import { useSession } from "./use-session";

/** For a socket, which the API client cannot authorise. The function rejects when offline. */
export function useAccessToken(): () => Promise<string> {
  const { api } = useSession();
  return useCallback(() => api.getVerifiedAccessToken(), [api]);
}
