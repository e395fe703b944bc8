import { createContext, useContext } from "react";

import type { SessionManager } from "@/lib/auth/session-manager";
import { getSessionManager } from "@/lib/auth/shared-session-manager";
import type { UserSession } from "@/lib/auth/user-session";

import { useServices } from "./use-services";

export const SessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error("useSession requires a signed-in user below SessionProvider");
  }
  return session;
}
