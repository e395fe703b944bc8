import { useTranslation } from "react-i18next";

import { ProgressBar, SurfaceCard, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useSyncStatus } from "@/hooks/use-sync-status";

/** Shown while a sync downloads more than one page of hazards. */
export function PullProgress() {
  const { t } = useTranslation("sync");
  const { formatNumber } = useFormat();
  const { pullProgress } = useSyncStatus();
  if (!pullProgress) return null;

  const { receivedCount, totalCount } = pullProgress;
  const label = t("pullProgress", {
    received: formatNumber(receivedCount),
    total: formatNumber(totalCount),
  });

  return (
    <SurfaceCard>
      <ThemedText variant="label" color="textSecondary" tabular>
        {label}
      </ThemedText>
      <ProgressBar fraction={receivedCount / totalCount} label={label} />
    </SurfaceCard>
  );
}
