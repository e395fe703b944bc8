import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import type { UserSession } from "@/lib/auth/user-session";
import { deleteDraft, type Draft, listDrafts, readDraft, writeDraft } from "@/lib/database/drafts";

import { queryKeys } from "./query-keys";
import { useLocalQuery } from "./use-local-query";
import { useSession } from "./use-session";

interface DraftHandle<Value> {
  isLoading: boolean;
  /** The value as stored when the component mounted. */
  draft: Value | null;
  saveDraft: (value: Value) => Promise<void>;
  clearDraft: () => Promise<void>;
}

async function removeDraft(session: UserSession, key: string): Promise<void> {
  await session.database.write((executor) => deleteDraft(executor, key));
  session.notifyChange("drafts");
}

export function useDraft<Value>(key: string): DraftHandle<Value> {
  const session = useSession();
  const { data, isPending } = useLocalQuery(
    queryKeys.draft(key),
    ({ database }) => database.read((executor) => readDraft(executor, key)),
    { gcTime: 0 },
  );
  const saveDraft = useCallback(
    async (value: Value) => {
      await session.database.write((executor) => writeDraft(executor, key, value));
      session.notifyChange("drafts");
    },
    [session, key],
  );
  const clearDraft = useCallback(() => removeDraft(session, key), [session, key]);
  return { isLoading: isPending, draft: (data ?? null) as Value | null, saveDraft, clearDraft };
}

/** The drafts whose key starts with `keyPrefix`, most recent first. */
export function useDrafts<Value>(keyPrefix: string): UseQueryResult<Draft<Value>[]> {
  return useLocalQuery(
    queryKeys.draftList(keyPrefix),
    async ({ database }) =>
      (await database.read((executor) => listDrafts(executor, keyPrefix))) as Draft<Value>[],
  );
}

export function useDeleteDraft(): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({ mutationFn: (key: string) => removeDraft(session, key) });
}
