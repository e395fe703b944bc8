import { getSessionManager } from "@/lib/auth/shared-session-manager";
import type { SessionServices, UserSession } from "@/lib/auth/user-session";

/** The session of a device that is signed in, for arranging local data. */
export function getSession(services: SessionServices): UserSession {
  return getSessionManager(services).store.getState().session!;
}
