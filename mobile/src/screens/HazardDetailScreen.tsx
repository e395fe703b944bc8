import { useTranslation } from "react-i18next";

import { HazardDetailSkeleton } from "@/components/hazard-detail/HazardDetailSkeleton";
import { HazardDetailView } from "@/components/hazard-detail/HazardDetailView";
import { HazardUnavailable } from "@/components/hazard-detail/HazardUnavailable";
import { ScreenHeader, ScreenLayout } from "@/components/ui";
import { OrphanedDraftCard } from "@/components/workflow/OrphanedDraftCard";
import { useHazard } from "@/hooks/use-hazard";
import type { RootScreenProps } from "@/navigation/types";

export function HazardDetailScreen({ route }: RootScreenProps<"HazardDetail">) {
  const { hazardId } = route.params;
  const { t } = useTranslation("hazards");
  const { data: hazard, error, refetch } = useHazard(hazardId);

  // The key closes an open sheet when a link replaces the hazard of this screen.
  if (hazard) return <HazardDetailView key={hazard.id} hazard={hazard} />;
  return (
    <ScreenLayout header={<ScreenHeader title={t("detail.title")} />}>
      {error ? (
        <>
          <HazardUnavailable error={error} onRetry={() => void refetch()} />
          <OrphanedDraftCard hazardId={hazardId} hazard={null} />
        </>
      ) : (
        <HazardDetailSkeleton />
      )}
    </ScreenLayout>
  );
}
