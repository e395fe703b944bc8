import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import type { UserSession } from "@/lib/auth/user-session";
import type { ChangeTopic } from "@/lib/sync/context";
import { startSyncScheduler } from "@/lib/sync/sync-scheduler";

import { queryKeys } from "./query-keys";
import { useServices } from "./use-services";

async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would let a first load that read the old rows finish as fresh.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function invalidateTopic(queryClient: QueryClient, topic: ChangeTopic): void {
  if (topic !== "server") {
    void reloadQueries(queryClient, queryKeys[topic]());
    return;
  }
  const queryKeysToInvalidate = [
    queryKeys.dashboard(),
    queryKeys.remoteHazards(),
    queryKeys.notifications(),
  ];
  for (const queryKey of queryKeysToInvalidate) {
    void queryClient.invalidateQueries({ queryKey });
  }
  for (const queryKey of [queryKeys.photoSources(), queryKeys.records()]) {
    void queryClient.invalidateQueries({
      queryKey,
      predicate: (query) => query.state.status === "error",
    });
  }
}

/** Keeps `session` syncing, and the queries in step with it. */
export function useSessionSync(session: UserSession | null, queryClient: QueryClient): void {
  const { backgroundTask, crashReporter } = useServices();

  useEffect(() => {
    if (session === null) {
      return undefined;
    }
    const unsubscribeFromChanges = session.subscribeToChanges((topic) =>
      invalidateTopic(queryClient, topic),
    );
    const unsubscribeFromViewer = session.viewerStore.subscribe(({ reference }) => {
      queryClient.setQueryData(queryKeys.reference(), reference);
      invalidateTopic(queryClient, "records");
    });
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        void session.engine.sync();
      }
    });
    const stopScheduler = startSyncScheduler(session, session.engine);
    // It stays registered after sign-out, and then finds no session to sync.
    backgroundTask.register().catch((error: unknown) => crashReporter.captureError(error, "sync"));

    return () => {
      stopScheduler();
      appStateSubscription.remove();
      unsubscribeFromViewer();
      unsubscribeFromChanges();
    };
  }, [session, queryClient, backgroundTask, crashReporter]);
}
