import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { unwrapResponse } from "@/lib/api/client";
import type { Language } from "@/lib/i18n/languages";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";
import { useAuth } from "./use-auth";
import { useCurrentUser } from "./use-current-user";
import { useLanguage } from "./use-language";
import { useSyncStatus } from "./use-sync-status";

/** Sends the app's language to the server, which writes pushes and emails in it. */
export function useLanguageSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { updateUser } = useAuth();
  const language = useLanguage();
  const isStale = useCurrentUser().language !== language;
  const { lastSyncedAt } = useSyncStatus();

  const { mutate: sendLanguage } = useMutation({
    mutationFn: (newLanguage: Language) =>
      unwrapResponse(api.PATCH("/me", { body: { language: newLanguage } })),
    async onSuccess(user) {
      await updateUser(user);
      await queryClient.invalidateQueries({ queryKey: queryKeys.notifications() });
    },
  });

  // lastSyncedAt makes each successful sync retry a request that failed offline.
  useEffect(() => {
    if (isStale) {
      sendLanguage(language);
    }
  }, [isStale, language, lastSyncedAt, sendLanguage]);
}
