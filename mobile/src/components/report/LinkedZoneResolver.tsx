import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { InlineBanner } from "@/components/ui";
import { useReference } from "@/hooks/use-reference";
import { useResolveQrToken } from "@/hooks/use-resolve-qr-token";

interface LinkedZoneResolverProps {
  qrToken: string;
  hasZone: boolean;
  onResolve: (zoneId: string) => void;
}

/** Looks up the token of a zone link while the form is already usable, and reports an unknown one. */
export function LinkedZoneResolver({ qrToken, hasZone, onResolve }: LinkedZoneResolverProps) {
  const { t } = useTranslation("report");
  const { isPending } = useReference();
  const resolveQrToken = useResolveQrToken();
  const [isUnknown, setIsUnknown] = useState(false);

  const applyZoneId = useEffectEvent((zoneId: string | null) => {
    setIsUnknown(zoneId === null);
    if (zoneId && !hasZone) onResolve(zoneId);
  });
  const lookUpToken = useEffectEvent(() => resolveQrToken(qrToken));

  useEffect(() => {
    if (!isPending) void lookUpToken().then((zoneId) => applyZoneId(zoneId));
  }, [isPending]);

  if (!isUnknown || hasZone) return null;
  return (
    <InlineBanner
      variant="danger"
      title={t("scan.unknownTitle")}
      message={t("scan.unknownMessage")}
    />
  );
}
