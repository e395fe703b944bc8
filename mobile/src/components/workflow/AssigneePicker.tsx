import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, FieldFrame, InlineBanner, OptionRow } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useHazardList } from "@/hooks/use-hazard-list";
import type { HazardListFilter, LocalHazard } from "@/lib/hazards/types";
import type { AssigneeCandidates } from "@/lib/resolving/assignees";
import { getEventsOfType } from "@/lib/resolving/events";
import { spacing } from "@/theme";

const OPEN_TASKS_FILTER: HazardListFilter = {
  status: ["Assigned", "Acknowledged", "Returned"],
  limit: 2000,
};

interface AssigneePickerProps {
  hazard: LocalHazard;
  candidates: AssigneeCandidates;
  value: string | undefined;
  onChange: (assigneeId: string) => void;
  hasError?: boolean;
}

export function AssigneePicker({
  hazard,
  candidates,
  value,
  onChange,
  hasError,
}: AssigneePickerProps) {
  const { t } = useTranslation("hazards");
  const { formatTimestamp } = useFormat();
  const { data: openTasks } = useHazardList(OPEN_TASKS_FILTER);

  function describeCandidate(userId: string): string {
    const response = getEventsOfType(hazard, "first_response").find(
      ({ actorId }) => actorId === userId,
    );
    const taskCount = openTasks?.filter(({ assigneeId }) => assigneeId === userId).length;
    return [
      response ? t("assignee.responded", { time: formatTimestamp(response.at) }) : null,
      taskCount === undefined ? null : t("assignee.openTasks", { count: taskCount }),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  if (candidates.users.length === 0) {
    return <InlineBanner variant="warning" message={t("assignee.nobody")} />;
  }
  return (
    <FieldFrame
      label={t("assignee.title")}
      hint={candidates.isPlantFallback ? t("assignee.noInCharge") : undefined}
      error={hasError ? t("assignee.required") : undefined}
    >
      <View role="radiogroup" aria-label={t("assignee.title")} style={styles.options}>
        {candidates.users.map((user) => (
          <OptionRow
            key={user.id}
            title={user.name}
            subtitle={describeCandidate(user.id)}
            leading={<Avatar name={user.name} size={36} variant="info" />}
            selected={user.id === value}
            onPress={() => onChange(user.id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
