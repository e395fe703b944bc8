import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { unwrapResponse } from "@/lib/api/client";
import type { UserCache } from "@/lib/database/user-cache";
import { NO_READ_MARKS, type ReadMarks } from "@/lib/notifications/read-marks";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";
import { useSession } from "./use-session";

const CACHE_KEY = "unsent-read-marks";

function buildQueryOptions(cache: UserCache) {
  return queryOptions({
    queryKey: queryKeys.readMarks(),
    queryFn: async () => (await cache.read<ReadMarks>(CACHE_KEY)) ?? NO_READ_MARKS,
    staleTime: Infinity,
  });
}

export function useReadMarks(): ReadMarks {
  return useQuery(buildQueryOptions(useSession().cache)).data ?? NO_READ_MARKS;
}

/** Marks stay on the phone, also across a restart, until `sendMarks` has a connection. */
export function useReadMarkActions() {
  const api = useApi();
  const { cache } = useSession();
  const queryClient = useQueryClient();

  return useMemo(() => {
    const options = buildQueryOptions(cache);

    async function updateMarks(update: (marks: ReadMarks) => ReadMarks): Promise<void> {
      await queryClient.ensureQueryData(options);
      const marks = queryClient.setQueryData(options.queryKey, (current) =>
        update(current ?? NO_READ_MARKS),
      );
      await (marks?.isSent ? cache.remove([CACHE_KEY]) : cache.write(CACHE_KEY, marks));
    }

    async function sendMarks(): Promise<void> {
      const marks = await queryClient.ensureQueryData(options);
      if (marks.isSent) return;
      const body = { ids: marks.ids, upToId: marks.upToId };
      await unwrapResponse(api.POST("/notifications/read", { body }));
      // A mark added during the request is still unsent.
      await updateMarks((current) => (current === marks ? { ...marks, isSent: true } : current));
    }

    return { updateMarks, sendMarks };
  }, [api, cache, queryClient]);
}
