import { useMemo, useState } from "react";

import type { HazardListFilter } from "@/lib/hazards/types";
import { mergeSearchResults } from "@/lib/resolving/search-results";

import { useDebouncedValue } from "./use-debounced-value";
import { useHazardList } from "./use-hazard-list";
import { useIsOnline } from "./use-is-online";
import { useRemoteHazards } from "./use-remote-hazards";

const PAGE_SIZE = 100;
const REMOTE_SEARCH_DELAY_MS = 300;

/**
 * Lists the phone's matches at once and, with `includeHistory`, adds the server's as they arrive.
 * `filter` must be memoised.
 */
export function useHazardSearch(
  filter: HazardListFilter,
  { includeHistory }: { includeHistory: boolean },
) {
  const isOnline = useIsOnline();
  const [paging, setPaging] = useState({ filter, limit: PAGE_SIZE });
  const limit = paging.filter === filter ? paging.limit : PAGE_SIZE;
  const localQuery = useHazardList({ ...filter, limit });

  const isFilterSettled = useDebouncedValue(filter, REMOTE_SEARCH_DELAY_MS) === filter;
  const remoteQuery = useRemoteHazards(filter, {
    enabled: includeHistory && isOnline && isFilterSettled,
  });

  const localHazards = localQuery.data;
  const remotePages = includeHistory ? remoteQuery.data?.pages : undefined;
  const hazards = useMemo(() => {
    if (!localHazards || !remotePages) return localHazards;
    return mergeSearchResults(
      localHazards,
      remotePages.flatMap((page) => page.hazards),
    );
  }, [localHazards, remotePages]);

  const hasMoreLocalHazards = (localHazards?.length ?? 0) >= limit;
  const isHistoryUnavailable = includeHistory && (!isOnline || remoteQuery.isError);

  function loadMore(): void {
    if (hasMoreLocalHazards) setPaging({ filter, limit: limit + PAGE_SIZE });
    if (remotePages && remoteQuery.hasNextPage && !remoteQuery.isFetching)
      void remoteQuery.fetchNextPage();
  }

  return {
    hazards,
    /** Whether `hazards` still holds the previous result, while SQLite reads the new one. */
    isPreviousResult: localQuery.isPlaceholderData,
    error: localQuery.error,
    refetch: localQuery.refetch,
    hasMoreLocalHazards,
    isHistoryUnavailable,
    isSearchingHistory:
      includeHistory &&
      !isHistoryUnavailable &&
      (remoteQuery.isPending || remoteQuery.isFetchingNextPage),
    loadMore,
  };
}
