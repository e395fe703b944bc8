import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/lib/api/client";
import type { CurrentUser } from "@/lib/api/types";
import { addReadMark, applyReadMarks, countUnread } from "@/lib/notifications/read-marks";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";
import { useCachedQuery } from "./use-cached-query";
import { useIsOnline } from "./use-is-online";
import { useReadMarkActions, useReadMarks } from "./use-read-marks";

function useFetchPage() {
  const api = useApi();
  const { i18n } = useTranslation();
  return (cursor?: string) => {
    const language = i18n.resolvedLanguage as CurrentUser["language"];
    return unwrapResponse(api.GET("/notifications", { params: { query: { cursor, language } } }));
  };
}

/** The newest page is the one that is stored for offline reading. */
function useFirstPage() {
  const fetchPage = useFetchPage();
  const { sendMarks } = useReadMarkActions();
  return useCachedQuery({
    queryKey: queryKeys.notifications(),
    queryFn: async () => {
      await sendMarks();
      return fetchPage();
    },
  });
}

export function useUnreadCount(): number {
  const { data } = useFirstPage();
  const marks = useReadMarks();
  return data ? countUnread(data, marks) : 0;
}

export function useRefreshNotifications(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // Invalidation alone would reuse a first fetch that began before the change.
    await queryClient.cancelQueries({ queryKey: queryKeys.notifications() });
    await queryClient.invalidateQueries({ queryKey: queryKeys.notifications() });
  }, [queryClient]);
}

export function useMarkRead() {
  const { updateMarks } = useReadMarkActions();
  const refreshNotifications = useRefreshNotifications();
  return useMemo(
    () => ({
      async markRead(id: string): Promise<void> {
        await updateMarks((marks) => addReadMark(marks, id));
        await refreshNotifications();
      },
      async markAllRead(newestId: string): Promise<void> {
        await updateMarks(() => ({ ids: [], upToId: newestId, isSent: false }));
        await refreshNotifications();
      },
    }),
    [updateMarks, refreshNotifications],
  );
}

/** Loads nothing until the first `loadMore`. */
function useAllPages() {
  const fetchPage = useFetchPage();
  const [requestedCount, setRequestedCount] = useState(0);

  // It starts at the first page again, so that a refetch leaves no gap between pages.
  const { data, isFetching, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: queryKeys.notificationPages(),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: requestedCount > 0,
  });
  const loadedCount = data?.pages.length ?? 1;

  // The request is state, so a refresh that interrupts it does not lose it.
  const isPageDue = hasNextPage && !isFetching && !isError && loadedCount < requestedCount;
  useEffect(() => {
    if (isPageDue) void fetchNextPage();
  }, [isPageDue, loadedCount, fetchNextPage]);

  return {
    pages: requestedCount > 0 ? data?.pages : undefined,
    hasError: isError && !isFetching,
    loadMore: () => setRequestedCount(loadedCount + 1),
  };
}

export function useNotificationFeed() {
  const isOnline = useIsOnline();
  const firstPage = useFirstPage();
  const { pages, hasError, loadMore } = useAllPages();
  const marks = useReadMarks();
  const refresh = useRefreshNotifications();

  const notifications = useMemo(() => {
    const items = pages?.flatMap((page) => page.notifications) ?? firstPage.data?.notifications;
    return items && applyReadMarks(items, marks);
  }, [pages, firstPage.data, marks]);

  return {
    notifications,
    asOf: firstPage.asOf,
    isOffline: firstPage.isOffline || !isOnline,
    error: firstPage.error,
    refresh,
    hasMore: Boolean((pages?.at(-1) ?? firstPage.data)?.nextCursor),
    hasPagingError: hasError,
    loadMore,
  };
}

export type NotificationFeed = ReturnType<typeof useNotificationFeed>;
