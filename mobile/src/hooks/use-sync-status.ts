import { useStore } from "zustand";

import type { SyncStatus } from "@/lib/state/sync-store";

import { useSession } from "./use-session";

export function useSyncStatus(): SyncStatus {
  return useStore(useSession().syncStore);
}
