import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/lib/api/client";
import type { RemoteHazardFilter } from "@/lib/api/types";
import { toHazardListItem } from "@/lib/hazards/list-item";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";

const PAGE_SIZE = 50;

/** Pages through the server's whole history. The result is not stored on the phone. */
export function useRemoteHazards(filter: RemoteHazardFilter, { enabled = true } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.remoteHazards(filter),
    enabled,
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...filter, cursor: pageParam, limit: PAGE_SIZE };
      const page = await unwrapResponse(api.GET("/hazards", { params: { query }, signal }));
      return { ...page, hazards: page.hazards.map(toHazardListItem) };
    },
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** A request of its own, because counting a long history takes longer than reading its first page. */
export function useRemoteHazardCount(filter: RemoteHazardFilter) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.remoteHazardCount(filter),
    queryFn: async ({ signal }) => {
      const request = api.GET("/hazards/count", { params: { query: filter }, signal });
      return (await unwrapResponse(request)).totalCount;
    },
  });
}
