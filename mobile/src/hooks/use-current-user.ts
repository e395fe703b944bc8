import { useStore } from "zustand";

import type { CurrentUser } from "@/lib/api/types";

import { useSession } from "./use-session";

export function useCurrentUser(): CurrentUser {
  return useStore(useSession().viewerStore, (viewer) => viewer.user);
}
