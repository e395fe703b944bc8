import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/lib/api/client";
import type { CurrentUser } from "@/lib/api/types";
import { addReadMark, applyReadMarks, countUnread } from "@/lib/notifications/read-marks";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";
import { useCachedQuery } from "./use-cached-query";
import { useReadMarkActions, useReadMarks } from "./use-read-marks";
import { useSyncStatus } from "./use-sync-status";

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

export function useNotificationFeed() {
  const { isOnline } = useSyncStatus();
  const refresh = useRefreshNotifications();
  const firstPage = useFirstPage();
  const fetchPage = useFetchPage();
  const marks = useReadMarks();
  const [isPaging, setIsPaging] = useState(false);

  // It starts at the first page again, so that a refetch leaves no gap between pages.
  const pages = useInfiniteQuery({
    queryKey: queryKeys.notificationPages(),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isPaging,
  });
  const loadedPages = isPaging ? pages.data?.pages : undefined;
  const hasMore = Boolean((loadedPages?.at(-1) ?? firstPage.data)?.nextCursor);

  const notifications = useMemo(() => {
    const items =
      loadedPages?.flatMap((page) => page.notifications) ?? firstPage.data?.notifications;
    return items && applyReadMarks(items, marks);
  }, [loadedPages, firstPage.data, marks]);

  async function loadMore(): Promise<void> {
    if (!hasMore || pages.isFetching) return;
    setIsPaging(true);
    if (!pages.data && (await pages.fetchNextPage()).isError) return;
    await pages.fetchNextPage();
  }

  return {
    notifications,
    asOf: firstPage.asOf,
    isOffline: firstPage.isOffline || !isOnline,
    error: firstPage.error,
    refresh,
    hasMore,
    hasPagingError: pages.isError && !pages.isFetching,
    loadMore,
  };
}

export type NotificationFeed = ReturnType<typeof useNotificationFeed>;
