import { hashKey, type QueryKey, useQuery } from "@tanstack/react-query";

import { readStoredCopy, type StoredCopy, writeStoredCopy } from "@/lib/database/stored-copies";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";
import { useSession } from "./use-session";

interface CachedQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

export interface CachedQueryResult<Data> {
  data: Data | undefined;
  /** When `data` was fetched. */
  asOf: string | null;
  isPending: boolean;
  isFetching: boolean;
  /** The last fetch failed, and `data` is an earlier copy. */
  isOffline: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A server read that shows its last stored copy at once, and keeps it when the fetch fails. */
export function useCachedQuery<Data>({
  queryKey,
  queryFn,
}: CachedQueryOptions<Data>): CachedQueryResult<Data> {
  const { cache, crashReporter } = useSession();
  const cacheKey = hashKey(queryKey);
  const storedQuery = useLocalQuery(
    queryKeys.storedCopy(queryKey),
    () => readStoredCopy<Data>(cache, cacheKey),
    { gcTime: 0 },
  );
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- The caller's key covers queryFn.
  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const data = await queryFn();
      const copy: StoredCopy<Data> = { data, asOf: new Date().toISOString() };
      // A full disk must not hide fresh data.
      await writeStoredCopy(cache, cacheKey, copy).catch((error: unknown) =>
        crashReporter.captureError(error, "sync"),
      );
      return data;
    },
  });

  const copy =
    query.data === undefined
      ? storedQuery.data
      : { data: query.data, asOf: new Date(query.dataUpdatedAt).toISOString() };
  return {
    data: copy?.data,
    asOf: copy?.asOf ?? null,
    isPending: !copy && (query.isPending || storedQuery.isPending),
    isFetching: query.isFetching,
    isOffline: Boolean(copy) && query.isError,
    error: query.error,
    refetch: query.refetch,
  };
}
