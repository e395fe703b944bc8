import CircleCheck from "lucide-react-native/icons/circle-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { ErrorBanner } from "@/components/admin/ErrorBanner";
import type { Option } from "@/components/admin/OptionList";
import { UserSearch } from "@/components/admin/UserSearch";
import { RiskLabel } from "@/components/hazards/RiskLabel";
import {
  EmptyListMessage,
  GroupedList,
  InlineBanner,
  LabeledButton,
  ListRow,
  ModalSheet,
  showToast,
} from "@/components/ui";
import { useReassignHazards, useUpdateUser } from "@/hooks/use-admin-mutations";
import { useAdminUser, useAssignedHazards } from "@/hooks/use-admin-queries";
import type { AdminScreenProps } from "@/navigation/admin-routes";

export function ReassignScreen({ navigation, route }: AdminScreenProps<"Reassign">): ReactElement {
  const { userId, shouldDeactivate } = route.params;
  const { t } = useTranslation(["admin", "common"]);
  const name = useAdminUser(userId).data?.name;
  const query = useAssignedHazards(userId);
  const reassignment = useReassignHazards(userId);
  const deactivation = useUpdateUser(userId);
  const [assigneesByPlantId, setAssigneesByPlantId] = useState<Record<string, Option>>({});
  const [pickingPlantId, setPickingPlantId] = useState<string | null>(null);

  const plantNamesById = new Map(query.data?.map(({ plantId, plantName }) => [plantId, plantName]));
  const assignments = Object.entries(assigneesByPlantId).map(([plantId, { id }]) => ({
    plantId,
    assigneeId: id,
  }));

  function handleSuccess(): void {
    showToast(t(shouldDeactivate ? "user.deactivated" : "reassign.done"));
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorBanner error={reassignment.error ?? deactivation.error} />
      <LabeledButton
        label={t(shouldDeactivate ? "reassign.submitAndDeactivate" : "reassign.submit")}
        disabled={assignments.length === 0}
        loading={reassignment.isPending}
        onPress={() =>
          reassignment.mutate(
            { assignments, deactivate: shouldDeactivate },
            { onSuccess: handleSuccess },
          )
        }
      />
      {shouldDeactivate ? (
        <LabeledButton
          variant="dangerText"
          size="medium"
          label={t("reassign.deactivateOnly")}
          loading={deactivation.isPending}
          onPress={() => deactivation.mutate({ active: false }, { onSuccess: handleSuccess })}
        />
      ) : null}
    </>
  );

  return (
    <AdminScreen
      title={t("reassign.title")}
      query={query}
      footer={shouldDeactivate || plantNamesById.size > 0 ? footer : null}
    >
      {(hazards) => (
        <>
          {hazards.length === 0 ? (
            <EmptyListMessage icon={CircleCheck} variant="success" message={t("reassign.empty")} />
          ) : (
            <InlineBanner
              variant="warning"
              title={[name, t("reassign.openCount", { count: hazards.length })]
                .filter(Boolean)
                .join(" · ")}
              message={t("reassign.hint")}
            />
          )}
          {[...plantNamesById].map(([plantId, plantName]) => (
            <Fragment key={plantId}>
              <GroupedList title={plantName}>
                <ListRow
                  icon={UserPlus}
                  title={assigneesByPlantId[plantId]?.title ?? t("reassign.choose")}
                  subtitle={t(
                    plantId in assigneesByPlantId ? "reassign.chosenHint" : "reassign.unchosenHint",
                  )}
                  onPress={() => setPickingPlantId(plantId)}
                />
              </GroupedList>
              <GroupedList>
                {hazards
                  .filter((hazard) => hazard.plantId === plantId)
                  .map(({ id, refNo, zoneName, status, risk }) => (
                    <ListRow
                      key={id}
                      title={refNo}
                      subtitle={`${zoneName} · ${t(`common:status.${status}`)}`}
                      trailing={
                        <View>
                          <RiskLabel risk={risk} />
                        </View>
                      }
                    />
                  ))}
              </GroupedList>
            </Fragment>
          ))}
          {pickingPlantId ? (
            <ModalSheet
              title={t("reassign.choose")}
              subtitle={plantNamesById.get(pickingPlantId)}
              onClose={() => setPickingPlantId(null)}
            >
              <UserSearch
                role="radio"
                filter={{ role: "assignee", plantId: pickingPlantId }}
                excludedId={userId}
                emptyMessage={t("zone.noAssignees")}
                selectedIds={assignments
                  .filter(({ plantId }) => plantId === pickingPlantId)
                  .map(({ assigneeId }) => assigneeId)}
                onPress={(assignee) => {
                  setAssigneesByPlantId({ ...assigneesByPlantId, [pickingPlantId]: assignee });
                  setPickingPlantId(null);
                }}
              />
            </ModalSheet>
          ) : null}
        </>
      )}
    </AdminScreen>
  );
}
