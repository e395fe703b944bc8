import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQueries,
  useQuery,
} from "@tanstack/react-query";

import type { AuditFilter, UserFilter } from "@/lib/admin/types";
import { unwrapResponse, type ApiClient } from "@/lib/api/client";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";

function createPlantQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: queryKeys.admin("plant", id),
    queryFn: () => unwrapResponse(api.GET("/admin/plants/{id}", { params: { path: { id } } })),
  });
}

export function useSetupCheck() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.admin("setup-check"),
    queryFn: () => unwrapResponse(api.GET("/admin/setup-check")),
  });
}

export function useAdminPlants() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.admin("plants"),
    queryFn: () => unwrapResponse(api.GET("/admin/plants")),
  });
}

export function useAdminPlant(id: string) {
  return useQuery(createPlantQuery(useApi(), id));
}

/** Returns the zones of several plants, in the shape of one query. */
export function useZonesOfPlants(plantIds: readonly string[]) {
  const api = useApi();
  return useQueries({
    queries: plantIds.map((id) => createPlantQuery(api, id)),
    combine: (results) => ({
      data: results.every(({ data }) => data)
        ? results.flatMap(({ data }) => data?.areas ?? []).flatMap((area) => area.zones)
        : undefined,
      error: results.find(({ error }) => error)?.error ?? null,
      refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
    }),
  });
}

export function useAdminZone(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.admin("zone", id),
    queryFn: () => unwrapResponse(api.GET("/admin/zones/{id}", { params: { path: { id } } })),
  });
}

export function useTimeZones() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.admin("time-zones"),
    queryFn: () => unwrapResponse(api.GET("/admin/time-zones")),
  });
}

export function useAdminUsers(filter: UserFilter) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.admin("users", filter),
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET("/admin/users", { params: { query: { ...filter, offset: pageParam } } }),
      ),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
  });
}

export function useAdminUser(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.admin("user", id),
    queryFn: () => unwrapResponse(api.GET("/admin/users/{id}", { params: { path: { id } } })),
  });
}

export function useAssignedHazards(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.admin("assigned-hazards", id),
    queryFn: () =>
      unwrapResponse(api.GET("/admin/users/{id}/open-hazards", { params: { path: { id } } })),
  });
}

export function useAdminSlaSettings() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.admin("sla-settings"),
    queryFn: () => unwrapResponse(api.GET("/admin/sla-settings")),
  });
}

export function useAuditEntries(filter: AuditFilter) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.admin("audit-log", filter),
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET("/admin/audit-log", { params: { query: { ...filter, offset: pageParam } } }),
      ),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
  });
}
