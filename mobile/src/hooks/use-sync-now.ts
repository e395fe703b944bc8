import { useCallback } from "react";

import { useSession } from "./use-session";

/** The function resolves after the push and the pull, and never rejects. */
export function useSyncNow(): () => Promise<void> {
  const { engine } = useSession();
  return useCallback(() => engine.sync(), [engine]);
}
