import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { UserSession } from "@/lib/auth/user-session";

import { useSession } from "./use-session";

/** A query of the phone's own storage. It is fresh until a write invalidates it. */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  loadData: (session: UserSession) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "placeholderData" | "gcTime">,
): UseQueryResult<Data> {
  const session = useSession();
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- A new session clears the cache.
  return useQuery({ queryKey, queryFn: () => loadData(session), staleTime: Infinity, ...options });
}
