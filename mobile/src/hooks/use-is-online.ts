import { useStore } from "zustand";

import { useSession } from "./use-session";

/** Unlike `useSyncStatus`, it does not re-render at each step of a sync. */
export function useIsOnline(): boolean {
  return useStore(useSession().syncStore, (status) => status.isOnline);
}
