import { type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { Draft } from "@/lib/database/drafts";
import { type ChangeSubmission, submitChange } from "@/lib/sync/submit-change";

import { queryKeys } from "./query-keys";
import { useLocalMutation } from "./use-local-mutation";

export function useSubmitChange(): UseMutationResult<void, Error, ChangeSubmission> {
  const queryClient = useQueryClient();
  return useLocalMutation(async (session, submission: ChangeSubmission) => {
    const hazard = await submitChange(session, submission);
    // Hazard Detail would otherwise wait behind every other query that the change invalidates.
    queryClient.setQueryData(queryKeys.hazard(submission.hazardId), hazard);
    // Until its own query has run again, a list would offer the submitted draft beside its report.
    queryClient.setQueriesData<Draft<unknown>[]>({ queryKey: queryKeys.drafts() }, (drafts) =>
      drafts?.filter((draft) => draft.key !== submission.draftKey),
    );
  });
}
