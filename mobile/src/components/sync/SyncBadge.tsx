import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HeaderPill } from "@/components/ui";
import { useSyncStatus } from "@/hooks/use-sync-status";

import { getSyncPhase, SYNC_PHASE_APPEARANCES } from "./sync-phase";

/** Counts unsent records. Photos that are still uploading are shown beside that count. */
export function SyncBadge() {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const status = useSyncStatus();
  const phase = getSyncPhase(status);
  const { icon, inverseColor } = SYNC_PHASE_APPEARANCES[phase];

  const counts = [
    status.unsentCount > 0 && t("badge.unsent", { count: status.unsentCount }),
    status.photoCount > 0 &&
      t(status.unsentCount > 0 ? "badge.photos" : "badge.photosOnly", { count: status.photoCount }),
  ].filter(Boolean);
  const isDisconnected = phase === "offline" || phase === "serverError";
  const label = counts.join(" · ") || t(isDisconnected ? "badge.offline" : "badge.allSent");

  return (
    <HeaderPill
      testID="sync-badge"
      label={label}
      accessibilityLabel={t("badge.label", { status: label })}
      icon={icon}
      iconColor={inverseColor}
      onPress={() => navigation.navigate("Sync")}
    />
  );
}
