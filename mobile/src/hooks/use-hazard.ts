import type { UseQueryResult } from "@tanstack/react-query";

import { loadHazard } from "@/lib/hazards/load-hazard";
import type { LocalHazard } from "@/lib/hazards/types";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";

export function useHazard(hazardId: string): UseQueryResult<LocalHazard> {
  return useLocalQuery(queryKeys.hazard(hazardId), (session) => loadHazard(session, hazardId));
}
