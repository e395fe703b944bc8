import type { UseQueryResult } from "@tanstack/react-query";

import type { OpenSummary } from "@/lib/api/types";
import { listOpenSummaries } from "@/lib/sync/open-summaries";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";

export function useOpenSummaries(zoneId: string | undefined): UseQueryResult<OpenSummary[]> {
  return useLocalQuery(queryKeys.openSummaries(zoneId), async ({ database }) =>
    zoneId === undefined ? [] : database.read((executor) => listOpenSummaries(executor, zoneId)),
  );
}
