import { useStore } from "zustand";

import type { ApiClient } from "@/lib/api/client";

import { useSessionManager } from "./use-session";

/** Sends the user's token when one is signed in. */
export function useApi(): ApiClient {
  const manager = useSessionManager();
  return useStore(manager.store, (state) => state.session?.api.client ?? manager.publicClient);
}
