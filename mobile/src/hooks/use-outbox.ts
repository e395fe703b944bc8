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
  return useLocalQuery(queryKeys.outbox(), listOutboxGroups);
}

export function useResolveChange(): UseMutationResult<void, Error, ChangeResolution> {
  return useLocalMutation((session, { changeId, resolution }: ChangeResolution) =>
    resolveChange(session, changeId, resolution),
  );
}
