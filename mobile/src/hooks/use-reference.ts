import { type DefinedUseQueryResult, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import type { Reference } from "@/lib/api/types";

import { queryKeys } from "./query-keys";
import { useSession } from "./use-session";

/** The data is null until the lists have been fetched once. */
export function useReference(): DefinedUseQueryResult<Reference | null> {
  const { viewerStore } = useSession();
  const getReference = () => viewerStore.getState().reference;
  return useQuery({
    queryKey: queryKeys.reference(),
    queryFn: getReference,
    initialData: getReference,
    staleTime: Infinity,
  });
}

/** The function never rejects: offline, it resolves to the cached lists. */
export function useRefreshReference(): () => Promise<Reference | null> {
  const { engine, viewerStore } = useSession();
  return useCallback(async () => {
    await engine.refreshReference();
    return viewerStore.getState().reference;
  }, [engine, viewerStore]);
}
