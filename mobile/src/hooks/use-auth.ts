import { useStore } from "zustand";

import type { SessionManager } from "@/lib/auth/session-manager";
import type { SessionState } from "@/lib/state/session-store";

import { useSessionManager } from "./use-session";

type Auth = Pick<SessionState, "status" | "signOutReason"> &
  Pick<SessionManager, "requestCode" | "verifyCode" | "startSession" | "signOut" | "updateUser">;

export function useAuth(): Auth {
  const manager = useSessionManager();
  const { status, signOutReason } = useStore(manager.store);
  const { requestCode, verifyCode, startSession, signOut, updateUser } = manager;
  return { status, signOutReason, requestCode, verifyCode, startSession, signOut, updateUser };
}
