import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import type { PushPermission } from "@/platform/push";

import { queryKeys } from "./query-keys";
import { useIsInForeground } from "./use-is-in-foreground";
import { useLocalQuery } from "./use-local-query";
import { useServices } from "./use-services";

export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  const isInForeground = useIsInForeground();
  const { data, refetch } = useLocalQuery(queryKeys.pushPermission(), () => push.getPermission());

  // The user can change it in the system's settings while the app is in the background.
  useEffect(() => {
    if (isInForeground) void refetch();
  }, [isInForeground, refetch]);

  return data;
}

export function useRequestPushPermission(): () => Promise<void> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    queryClient.setQueryData(queryKeys.pushPermission(), await push.requestPermission());
  }, [push, queryClient]);
}
