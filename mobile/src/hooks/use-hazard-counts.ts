import type { UseQueryResult } from "@tanstack/react-query";

import { countHazards, type HazardCounts } from "@/lib/hazards/list-queries";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";

export function useHazardCounts(): UseQueryResult<HazardCounts> {
  return useLocalQuery(queryKeys.hazardCounts(), ({ database, viewerStore }) =>
    database.read((executor) => countHazards(executor, viewerStore.getState().user)),
  );
}
