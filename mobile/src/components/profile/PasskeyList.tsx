import KeyRound from "lucide-react-native/icons/key-round";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  EmptyListMessage,
  ErrorState,
  GroupedList,
  InlineBanner,
  SkeletonList,
} from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import { usePasskeys } from "@/hooks/use-passkeys";

import { PasskeyRow } from "./PasskeyRow";

export function PasskeyList(): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const { formatDateTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { data: passkeys, asOf, isPending, isOffline, error, refetch } = usePasskeys();

  if (isPending) {
    return <SkeletonList rowCount={2} />;
  }
  if (passkeys === undefined) {
    return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  }

  return (
    <>
      {isOffline && asOf ? (
        <InlineBanner
          variant="neutral"
          icon={WifiOff}
          message={t("common:time.asOf", { time: formatDateTime(asOf) })}
          action={{ label: t("common:actions.retry"), onPress: () => void refetch() }}
        />
      ) : null}
      {passkeys.length === 0 ? (
        <EmptyListMessage
          icon={KeyRound}
          title={t("passkeys.emptyTitle")}
          message={t("passkeys.intro")}
        />
      ) : (
        <GroupedList footer={t("passkeys.intro")}>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </GroupedList>
      )}
    </>
  );
}
