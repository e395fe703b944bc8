import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusLabel } from "@/components/ui";

/** Renders nothing for an active record. */
export function InactiveLabel({ active }: { active: boolean }): ReactElement | null {
  const { t } = useTranslation("admin");
  return active ? null : (
    <View>
      <StatusLabel variant="neutral" label={t("inactive")} />
    </View>
  );
}
