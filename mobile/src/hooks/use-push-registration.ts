import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/lib/api/client";
import type { DeviceToken } from "@/platform/push";

import { queryKeys } from "./query-keys";
import { useApi } from "./use-api";
import { useBeforeSignOut } from "./use-before-sign-out";
import { useCurrentUser } from "./use-current-user";
import { usePushPermission, useRequestPushPermission } from "./use-push-permission";
import { useServices } from "./use-services";

/** Fetched once per launch; a failure is retried with backoff until it succeeds. */
const UNTIL_SUCCESS = { staleTime: Infinity, retry: true } as const;

function useChannelsAndPrompt(): void {
  const { push, crashReporter } = useServices();
  const { t } = useTranslation("notifications");
  const { pushEnabled } = useCurrentUser();
  const requestPermission = useRequestPushPermission();

  useEffect(() => {
    async function preparePush(): Promise<void> {
      // The server addresses these channels by id.
      await push.configureChannels([
        { id: "high-risk", name: t("channels.highRisk"), isUrgent: true },
        { id: "default", name: t("channels.default"), isUrgent: false },
      ]);
      if (pushEnabled && (await push.getPermission()) === "undetermined") await requestPermission();
    }
    preparePush().catch((error: unknown) => crashReporter.captureError(error, "push"));
  }, [push, crashReporter, t, pushEnabled, requestPermission]);
}

function useDeviceToken(): DeviceToken | undefined {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const permission = usePushPermission();

  useEffect(
    () =>
      push.subscribeToTokenChanges((deviceToken) =>
        queryClient.setQueryData(queryKeys.pushToken(), deviceToken),
      ),
    [push, queryClient],
  );

  return useQuery({
    queryKey: queryKeys.pushToken(),
    queryFn: () => push.getDeviceToken(),
    enabled: permission === "granted",
    ...UNTIL_SUCCESS,
  }).data;
}

/** Binds this phone's native push token to the signed-in user until they sign out. */
export function usePushRegistration(): void {
  const api = useApi();
  useChannelsAndPrompt();
  const deviceToken = useDeviceToken();

  // Registration is idempotent, so a query gives it retries and a rerun for each new token.
  useQuery({
    queryKey: queryKeys.pushRegistration(deviceToken),
    queryFn: deviceToken
      ? async () => {
          await unwrapResponse(api.POST("/devices", { body: deviceToken }));
          return deviceToken;
        }
      : skipToken,
    ...UNTIL_SUCCESS,
  });

  useBeforeSignOut(async () => {
    if (deviceToken) await api.POST("/devices/unregister", { body: { token: deviceToken.token } });
  });
}
