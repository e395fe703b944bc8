import CircleAlert from "lucide-react-native/icons/circle-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, ListRow } from "@/components/ui";
import type { FindingType, SetupFinding } from "@/lib/admin/types";

const URGENT_FINDING_TYPES: FindingType[] = ["sla_job_stopped", "inactive_user_with_hazards"];

interface SetupCheckProps {
  findings: SetupFinding[];
  onPress: (type: FindingType) => void;
}

export function SetupCheck({ findings, onPress }: SetupCheckProps): ReactElement {
  const { t } = useTranslation("admin");
  return (
    <GroupedList title={t("setup.title")}>
      {findings.length === 0 ? (
        <ListRow
          icon={ShieldCheck}
          iconVariant="success"
          title={t("setup.complete")}
          subtitle={t("setup.completeHint")}
        />
      ) : null}
      {findings.map(({ type, count, targets }) => {
        const isUrgent = URGENT_FINDING_TYPES.includes(type);
        return (
          <ListRow
            key={type}
            icon={isUrgent ? CircleAlert : TriangleAlert}
            iconVariant={isUrgent ? "danger" : "warning"}
            title={t(`findings.${type}.title`)}
            value={targets.length > 0 ? String(count) : undefined}
            onPress={() => onPress(type)}
          />
        );
      })}
    </GroupedList>
  );
}
