import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { Resolution } from "@/lib/sync/resolutions";
import { listOutboxGroups, type OutboxGroup, resolveChange } from "@/lib/sync/resolve-change";

import { queryKeys } from "./query-keys";
import { useLocalMutation } from "./use-local-mutation";
import { useLocalQuery } from "./use-local-query";

interface ChangeResolution {
  changeId: string;
  resolution: Resolution;
}

export function useOutbox(): UseQueryResult<OutboxGroup[]> {
  // Not cached between screens: a stale first result would open a refused report as an empty form.
  return useLocalQuery(queryKeys.outbox(), listOutboxGroups, { gcTime: 0 });
}

export function useResolveChange(): UseMutationResult<void, Error, ChangeResolution> {
  return useLocalMutation((session, { changeId, resolution }: ChangeResolution) =>
    resolveChange(session, changeId, resolution),
  );
}
