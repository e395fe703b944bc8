import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { UserSession } from "@/lib/auth/user-session";

import { useSession } from "./use-session";

/** A write to the phone's own storage. It then starts a sync, and does not wait for it. */
export function useLocalMutation<Variables>(
  writeData: (session: UserSession, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const session = useSession();
  return useMutation({
    mutationFn: (variables: Variables) => writeData(session, variables),
    onSuccess: () => void session.engine.sync(),
  });
}
