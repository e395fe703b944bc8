import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import { listHazards } from "@/lib/hazards/list-queries";
import type { HazardListFilter, HazardListItem } from "@/lib/hazards/types";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";

export function useHazardList(filter: HazardListFilter): UseQueryResult<HazardListItem[]> {
  return useLocalQuery(
    queryKeys.hazardList(filter),
    ({ database, viewerStore }) =>
      database.read((executor) => listHazards(executor, viewerStore.getState().user, filter)),
    { placeholderData: keepPreviousData },
  );
}
