import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionEndCode } from "@/lib/api/authorized-api";
import type { UserSession } from "@/lib/auth/user-session";

export interface SignOutReason {
  code: SessionEndCode;
  /** Hazards with changes or photos that stay on the phone until that user signs in again. */
  unsentCount: number;
}

export interface SessionState {
  status: "loading" | "signedOut" | "signedIn";
  session: UserSession | null;
  /** Set when the server, not the user, ended the last session. */
  signOutReason: SignOutReason | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    status: "loading",
    session: null,
    signOutReason: null,
  }));
}
