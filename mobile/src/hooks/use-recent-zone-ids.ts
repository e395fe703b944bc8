import type { UseQueryResult } from "@tanstack/react-query";

import { listRecentZoneIds } from "@/lib/hazards/list-queries";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";

export function useRecentZoneIds(): UseQueryResult<string[]> {
  return useLocalQuery(queryKeys.recentZoneIds(), ({ database, viewerStore }) =>
    database.read((executor) => listRecentZoneIds(executor, viewerStore.getState().user)),
  );
}
