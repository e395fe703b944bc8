import { useEffect } from "react";

import { useSessionManager } from "./use-session";

/** Runs `handler` at sign-out, while the tokens still work. Its failure does not stop the sign-out. */
export function useBeforeSignOut(handler: () => Promise<unknown>): void {
  const manager = useSessionManager();
  useEffect(() => manager.addSignOutHandler(handler), [manager, handler]);
}
