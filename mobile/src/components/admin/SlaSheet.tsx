import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSaveSlaSetting } from "@/hooks/use-admin-mutations";
import { slaSettingSchema } from "@/lib/admin/schemas";
import type { AdminSlaSetting } from "@/lib/admin/types";

import { ControlledField } from "./ControlledField";
import { FormSheet } from "./FormSheet";
import { useAdminForm } from "./use-admin-form";

const FIELD_NAMES = ["ackHours", "closeHours", "warnPercent"] as const;

export function SlaSheet({
  setting,
  onClose,
}: {
  setting: AdminSlaSetting;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("admin");
  const saveSetting = useSaveSlaSetting(setting.risk);
  const { control, sheetProps } = useAdminForm({
    schema: slaSettingSchema,
    defaultValues: {
      ackHours: String(setting.ackHours),
      closeHours: String(setting.closeHours),
      warnPercent: String(setting.warnPercent),
    },
    save: (values) => saveSetting.mutateAsync(values),
    onClose,
  });

  return (
    <FormSheet title={t(`sla.risk.${setting.risk}`)} subtitle={t("sla.scope")} {...sheetProps}>
      {FIELD_NAMES.map((name) => (
        <ControlledField
          key={name}
          control={control}
          name={name}
          label={t(`fields.${name}`)}
          hint={t(`sla.${name}Hint`)}
          inputMode="numeric"
          selectTextOnFocus
        />
      ))}
    </FormSheet>
  );
}
