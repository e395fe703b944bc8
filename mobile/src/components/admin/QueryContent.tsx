import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyListMessage, ErrorState, InlineBanner, SkeletonList } from "@/components/ui";
import { getErrorCode, useAdminErrorMessage } from "@/hooks/use-admin-error-message";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { NetworkError } from "@/lib/api/errors";

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children?: (data: Data) => ReactNode;
}

/** Renders the loading, offline and error states of an admin query, and its data once loaded. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation(["admin", "common"]);
  const getErrorMessage = useAdminErrorMessage();
  const isOffline = !useSyncStatus().isOnline || query.error instanceof NetworkError;
  const retry = () => void query.refetch();

  if (query.data === undefined) {
    if (isOffline) {
      return (
        <ErrorState
          icon={WifiOff}
          title={t("offline.title")}
          message={t("offline.message")}
          onRetry={retry}
        />
      );
    }
    if (query.error && getErrorCode(query.error) === "forbidden") {
      return <EmptyListMessage icon={Lock} variant="neutral" message={t("errors.forbidden")} />;
    }
    return query.error ? (
      <ErrorState message={getErrorMessage(query.error)} onRetry={retry} />
    ) : (
      <SkeletonList />
    );
  }
  return (
    <>
      {isOffline || query.error ? (
        <InlineBanner
          variant="warning"
          icon={isOffline ? WifiOff : undefined}
          title={isOffline ? t("offline.title") : undefined}
          message={isOffline ? t("offline.outdated") : getErrorMessage(query.error)}
          action={{ label: t("common:actions.retry"), onPress: retry }}
        />
      ) : null}
      {children?.(query.data)}
    </>
  );
}
