import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { EmptyListMessage, GroupedList, InlineBanner, ListRow } from "@/components/ui";
import { useSetupCheck } from "@/hooks/use-admin-queries";
import { useFormat } from "@/hooks/use-format";
import type { AdminScreenProps } from "@/navigation/admin-routes";

export function FindingScreen({ navigation, route }: AdminScreenProps<"Finding">): ReactElement {
  const { type } = route.params;
  const { t } = useTranslation(["admin", "common"]);
  const { formatDateTime } = useFormat();
  const query = useSetupCheck();

  function openFix(id: string): void {
    switch (type) {
      case "zone_without_in_charge":
        return navigation.navigate("Zone", { zoneId: id });
      case "plant_without_zones":
        return navigation.navigate("Plant", { plantId: id });
      case "plant_with_too_few_ehs":
      case "plant_without_management":
        return navigation.navigate("Users", { plantId: id });
      case "inactive_user_with_hazards":
        return navigation.navigate("Reassign", { userId: id, shouldDeactivate: false });
      default:
        return navigation.navigate("User", { userId: id });
    }
  }

  return (
    <AdminScreen title={t("setup.title")} query={query}>
      {({ findings, lastSlaRunAt }) => {
        const finding = findings.find((candidate) => candidate.type === type);
        if (!finding) {
          const action = { label: t("common:actions.done"), onPress: navigation.goBack };
          return (
            <EmptyListMessage
              icon={ShieldCheck}
              variant="success"
              message={t("setup.fixed")}
              action={action}
            />
          );
        }
        const shownCount = finding.targets.length;
        return (
          <>
            <InlineBanner
              variant="warning"
              title={t(`findings.${type}.title`)}
              message={t(`findings.${type}.hint`)}
            />
            <GroupedList
              footer={
                shownCount > 0 && finding.count > shownCount
                  ? t("showingFirst", { shown: shownCount, total: finding.count })
                  : undefined
              }
            >
              {type === "sla_job_stopped" ? (
                <ListRow
                  title={t("setup.lastRun")}
                  value={lastSlaRunAt ? formatDateTime(lastSlaRunAt) : t("setup.never")}
                />
              ) : null}
              {finding.targets.map(({ id, name, detail }) => (
                <ListRow key={id} title={name} subtitle={detail} onPress={() => openFix(id)} />
              ))}
            </GroupedList>
          </>
        );
      }}
    </AdminScreen>
  );
}
