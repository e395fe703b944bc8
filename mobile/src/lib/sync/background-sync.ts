import { getSessionManager } from "@/lib/auth/shared-session-manager";
import type { SessionServices } from "@/lib/auth/user-session";

/** The body of the OS background task. Pass the same `services` object as to `App`. */
export async function runBackgroundSync(services: SessionServices): Promise<void> {
  const manager = getSessionManager(services);
  await manager.restoreSession();
  const engine = manager.store.getState().session?.engine;
  await engine?.sync();
  await engine?.waitForUploads();
  await manager.waitUntilIdle();
}
