import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CategoryLabel } from "@/components/hazards/CategoryLabel";
import { HazardStatusLabel } from "@/components/hazards/HazardStatusLabel";
import { RiskLabel } from "@/components/hazards/RiskLabel";
import { InlineBanner, LabeledButton, SurfaceCard, ThemedText } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useSubmitChange } from "@/hooks/use-submit-change";
import type { OpenSummary } from "@/lib/api/types";

export function OpenSummaryCard({ summary }: { summary: OpenSummary }) {
  const { t } = useTranslation("report");
  const getErrorMessage = useErrorMessage();
  const submitChange = useSubmitChange();

  return (
    <SurfaceCard>
      <ThemedText variant="rowTitle">{summary.excerpt}</ThemedText>
      <View style={styles.labels}>
        <RiskLabel risk={summary.risk} />
        <HazardStatusLabel status={summary.status} />
        <CategoryLabel category={summary.category} />
      </View>
      {summary.confirmedByMe ? (
        <InlineBanner
          variant="success"
          icon={CircleCheck}
          message={t("alreadyReported.confirmed")}
        />
      ) : (
        <LabeledButton
          variant="tinted"
          size="medium"
          icon={Eye}
          label={t("alreadyReported.confirm")}
          loading={submitChange.isPending}
          onPress={() =>
            submitChange.mutate({ hazardId: summary.id, type: "confirm_hazard", payload: {} })
          }
        />
      )}
      {submitChange.error ? (
        <InlineBanner variant="danger" message={getErrorMessage(submitChange.error)} />
      ) : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
