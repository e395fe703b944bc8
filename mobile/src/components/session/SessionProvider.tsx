import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { SessionContext, useSessionManager } from "@/hooks/use-session";
import { useSessionSync } from "@/hooks/use-session-sync";
import { createQueryClient } from "@/lib/state/query-client";

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const manager = useSessionManager();
  const session = useStore(manager.store, (state) => state.session);
  const [queryClient] = useState(createQueryClient);
  const [restoreFailure, setRestoreFailure] = useState<{ error: unknown } | null>(null);

  // A sheet in a portal renders once more after sign-out, so the context keeps the last session.
  const [lastSession, setLastSession] = useState(session);
  if (session !== null && session !== lastSession) {
    setLastSession(session);
  }

  useEffect(() => {
    const unsubscribe = manager.store.subscribe((state, previousState) => {
      if (state.session !== previousState.session) {
        queryClient.clear();
      }
    });
    manager.restoreSession().catch((error: unknown) => setRestoreFailure({ error }));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [manager, queryClient]);

  useSessionSync(session, queryClient);

  if (restoreFailure !== null) {
    // The error boundary offers a retry. Signing out instead would hide the unsent reports.
    throw restoreFailure.error;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session ?? lastSession}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
