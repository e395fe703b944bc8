import type { UseMutationResult } from "@tanstack/react-query";

import { type ChangeSubmission, submitChange } from "@/lib/sync/submit-change";

import { useLocalMutation } from "./use-local-mutation";

export function useSubmitChange(): UseMutationResult<void, Error, ChangeSubmission> {
  return useLocalMutation(submitChange);
}
