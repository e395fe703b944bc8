import { millisecondsInHour } from "date-fns/constants";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { SlaSheet } from "@/components/admin/SlaSheet";
import { RISK_ICONS, RISK_VARIANTS } from "@/components/hazards/hazard-appearance";
import { GroupedList, ListRow } from "@/components/ui";
import { useAdminSlaSettings } from "@/hooks/use-admin-queries";
import { useFormat } from "@/hooks/use-format";
import type { AdminSlaSetting } from "@/lib/admin/types";

export function SlaSettingsScreen(): ReactElement {
  const { t } = useTranslation("admin");
  const { formatDuration, formatPercent } = useFormat();
  const query = useAdminSlaSettings();
  const [editedSetting, setEditedSetting] = useState<AdminSlaSetting | null>(null);

  return (
    <AdminScreen title={t("sla.title")} query={query}>
      {(settings) => (
        <>
          <GroupedList footer={t("sla.scope")}>
            {settings.map((setting) => (
              <ListRow
                key={setting.risk}
                icon={RISK_ICONS[setting.risk]}
                iconVariant={RISK_VARIANTS[setting.risk]}
                title={t(`sla.risk.${setting.risk}`)}
                subtitle={t("sla.summary", {
                  ack: formatDuration(setting.ackHours * millisecondsInHour),
                  close: formatDuration(setting.closeHours * millisecondsInHour),
                  warning: formatPercent(setting.warnPercent),
                })}
                onPress={() => setEditedSetting(setting)}
              />
            ))}
          </GroupedList>
          <GroupedList title={t("sla.escalationTitle")}>
            {(["warning", "level1", "level2"] as const).map((step) => (
              <ListRow key={step} title={t(`sla.${step}Title`)} subtitle={t(`sla.${step}Hint`)} />
            ))}
          </GroupedList>
          {editedSetting ? (
            <SlaSheet setting={editedSetting} onClose={() => setEditedSetting(null)} />
          ) : null}
        </>
      )}
    </AdminScreen>
  );
}
