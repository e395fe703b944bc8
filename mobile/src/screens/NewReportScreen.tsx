import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportForm } from "@/components/report/ReportForm";
import { ScreenHeader, ScreenLayout, SkeletonBlock } from "@/components/ui";
import { useDraft } from "@/hooks/use-draft";
import { useOutbox } from "@/hooks/use-outbox";
import { createId } from "@/lib/ids";
import { EMPTY_REPORT, getReportDraftKey, type ReportDraft } from "@/lib/report/report-draft";
import type { RootScreenProps } from "@/navigation/types";

type NewReportScreenProps = RootScreenProps<"NewReport">;

export function NewReportScreen(props: NewReportScreenProps) {
  // A zone link opened over this screen changes its params, and must start a separate report.
  return <ReportLoader key={props.route.params?.qrToken} {...props} />;
}

/** Chooses the form's initial values: a draft, a refused report, or an empty report. */
function ReportLoader({ navigation, route }: NewReportScreenProps) {
  const { t } = useTranslation("report");
  const [hazardId] = useState(() => route.params?.hazardId ?? createId());
  const { isLoading, draft, saveDraft, clearDraft } = useDraft<ReportDraft>(
    getReportDraftKey(hazardId),
  );
  const outbox = useOutbox();

  if (isLoading || outbox.isPending) {
    return (
      <ScreenLayout header={<ScreenHeader title={t("form.title")} dismissIcon="close" />}>
        {[64, 96, 104, 80, 96].map((height, index) => (
          <SkeletonBlock key={index} height={height} />
        ))}
      </ScreenLayout>
    );
  }

  const refusedEntry = outbox.data
    ?.find((record) => record.hazardId === hazardId)
    ?.entries.find((entry) => entry.type === "create_hazard" && entry.state === "refused");
  const refusedReport = refusedEntry?.type === "create_hazard" ? refusedEntry.payload : null;

  return (
    <ReportForm
      hazardId={hazardId}
      initialValues={
        draft?.values ?? { ...EMPTY_REPORT, zoneId: route.params?.zoneId ?? "", ...refusedReport }
      }
      qrToken={route.params?.qrToken}
      refusedEntry={refusedEntry}
      draftStore={{ saveDraft, clearDraft }}
      onSubmitted={() =>
        refusedEntry ? navigation.goBack() : navigation.replace("HazardDetail", { hazardId })
      }
    />
  );
}
