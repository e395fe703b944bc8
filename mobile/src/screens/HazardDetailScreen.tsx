import { useTranslation } from "react-i18next";

import { HazardDetailSkeleton } from "@/components/hazard-detail/HazardDetailSkeleton";
import { HazardDetailView } from "@/components/hazard-detail/HazardDetailView";
import { HazardUnavailable } from "@/components/hazard-detail/HazardUnavailable";
import { ScreenHeader, ScreenLayout } from "@/components/ui";
import { useHazard } from "@/hooks/use-hazard";
import type { RootScreenProps } from "@/navigation/types";

export function HazardDetailScreen({ route }: RootScreenProps<"HazardDetail">) {
  const { t } = useTranslation("hazards");
  const { data: hazard, error, refetch } = useHazard(route.params.hazardId);

  // The key closes an open sheet when a link replaces the hazard of this screen.
  if (hazard) return <HazardDetailView key={hazard.id} hazard={hazard} />;
  return (
    <ScreenLayout header={<ScreenHeader title={t("detail.title")} />}>
      {error ? (
        <HazardUnavailable error={error} onRetry={() => void refetch()} />
      ) : (
        <HazardDetailSkeleton />
      )}
    </ScreenLayout>
  );
}
