import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { unwrapResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";
import { useAuth } from "./use-auth";
import { useCachedQuery, type CachedQueryResult } from "./use-cached-query";
import { useServices } from "./use-services";

export type Passkey = Schemas["Passkey"];

export function usePasskeys(): CachedQueryResult<Passkey[]> {
  const api = useApi();
  return useCachedQuery({
    queryKey: queryKeys.passkeys(),
    queryFn: () => unwrapResponse(api.GET("/auth/passkeys")),
  });
}

/** Takes the passkey's name. Resolves to null when the user cancels the system dialog. */
export function useAddPasskey(): UseMutationResult<Passkey | null, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { passkeys } = useServices();

  return useMutation({
    async mutationFn(name) {
      const { challengeId, options } = await unwrapResponse(
        api.POST("/auth/passkeys/register-options"),
      );
      const credential = await passkeys.createCredential(options);
      if (credential === null) {
        return null;
      }
      return unwrapResponse(
        api.POST("/auth/passkeys/register", { body: { challengeId, name, credential } }),
      );
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.passkeys() }),
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) =>
      unwrapResponse(api.DELETE("/auth/passkeys/{id}", { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.passkeys() }),
  });
}

/** Does nothing when the user cancels the system dialog. */
export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { startSession } = useAuth();
  const { passkeys } = useServices();

  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await unwrapResponse(
        api.POST("/auth/passkeys/assert-options"),
      );
      const credential = await passkeys.getCredential(options);
      if (credential !== null) {
        await startSession(
          await unwrapResponse(
            api.POST("/auth/passkeys/assert", { body: { challengeId, credential } }),
          ),
        );
      }
    },
  });
}
