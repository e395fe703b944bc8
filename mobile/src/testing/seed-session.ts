import { getSessionManager } from "@/lib/auth/shared-session-manager";
import type { SessionServices, UserSession } from "@/lib/auth/user-session";

import type { FakeApi } from "./fake-api";

/** Signs `api.user` in and syncs once. `services.fetch` must be `api.fetch`. */
export async function seedSession(services: SessionServices, api: FakeApi): Promise<UserSession> {
  const manager = getSessionManager(services);
  await manager.startSession({ accessToken: "access", refreshToken: "refresh", user: api.user });
  const session = manager.store.getState().session!;
  await session.engine.sync();
  await session.engine.waitForUploads();
  return session;
}
