import { createId } from "@/lib/ids";

import { SessionManager } from "./session-manager";
import type { SessionServices } from "./user-session";

const managers = new WeakMap<SessionServices, SessionManager>();

/** The screens and the background task share one manager, and so one database connection. */
export function getSessionManager(services: SessionServices): SessionManager {
  let manager = managers.get(services);
  if (manager === undefined) {
    manager = new SessionManager({ services, createId, getDeviceTime: () => Date.now() });
    managers.set(services, manager);
  }
  return manager;
}
