import { useMutation, useQueryClient } from "@tanstack/react-query";

import type { AdminUserPatch } from "@/lib/admin/types";
import { unwrapResponse } from "@/lib/api/client";
import type { Risk, Schemas } from "@/lib/api/types";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";
import { useRefreshReference } from "./use-reference";

type LocationValues = Pick<Schemas["AdminLocation"], "name" | "active">;

/** A change after which the admin screens and this phone's reference lists are reloaded. */
export function useAdminMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  const refreshReference = useRefreshReference();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.admin() });
      void refreshReference();
    },
  });
}

/** Creates a plant when `id` is undefined. The other `useSave…` hooks do likewise. */
export function useSavePlant(id: string | undefined) {
  const api = useApi();
  return useAdminMutation((body: Schemas["AdminPlantRequest"]) =>
    unwrapResponse(
      id === undefined
        ? api.POST("/admin/plants", { body })
        : api.PATCH("/admin/plants/{id}", { params: { path: { id } }, body }),
    ),
  );
}

/** `parentId` is the plant of an area, or the area of a zone. */
export function useSaveLocation(kind: "area" | "zone", parentId: string, id: string | undefined) {
  const api = useApi();
  return useAdminMutation(async (body: LocationValues): Promise<{ id: string }> => {
    if (id !== undefined) {
      return unwrapResponse(api.PATCH(`/admin/${kind}s/{id}`, { params: { path: { id } }, body }));
    }
    return kind === "area"
      ? unwrapResponse(api.POST("/admin/areas", { body: { ...body, plantId: parentId } }))
      : unwrapResponse(api.POST("/admin/zones", { body: { ...body, areaId: parentId } }));
  });
}

export function useDeleteRecord(kind: "plant" | "area" | "zone" | "user", id: string) {
  const api = useApi();
  return useAdminMutation(() =>
    unwrapResponse(api.DELETE(`/admin/${kind}s/{id}`, { params: { path: { id } } })),
  );
}

export function useSetInCharges(id: string) {
  const api = useApi();
  return useAdminMutation((inChargeUserIds: string[]) =>
    unwrapResponse(
      api.PATCH("/admin/zones/{id}", { params: { path: { id } }, body: { inChargeUserIds } }),
    ),
  );
}

export function useReplaceQrToken(id: string) {
  const api = useApi();
  return useAdminMutation(() =>
    unwrapResponse(api.POST("/admin/zones/{id}/qr-token", { params: { path: { id } } })),
  );
}

export function useSaveUser(id: string | undefined) {
  const api = useApi();
  return useAdminMutation((body: Schemas["AdminUserInputRequest"]) =>
    unwrapResponse(
      id === undefined
        ? api.POST("/admin/users", { body })
        : api.PATCH("/admin/users/{id}", { params: { path: { id } }, body }),
    ),
  );
}

export function useUpdateUser(id: string) {
  const api = useApi();
  return useAdminMutation((body: AdminUserPatch) =>
    unwrapResponse(api.PATCH("/admin/users/{id}", { params: { path: { id } }, body })),
  );
}

export function useReassignHazards(id: string) {
  const api = useApi();
  return useAdminMutation((body: Schemas["ReassignmentRequest"]) =>
    unwrapResponse(api.POST("/admin/users/{id}/reassign", { params: { path: { id } }, body })),
  );
}

export function useSaveSlaSetting(risk: Risk) {
  const api = useApi();
  return useAdminMutation((body: Schemas["AdminSlaSettingRequest"]) =>
    unwrapResponse(api.PUT("/admin/sla-settings/{risk}", { params: { path: { risk } }, body })),
  );
}
