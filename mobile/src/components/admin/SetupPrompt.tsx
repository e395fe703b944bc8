import { useNavigation } from "@react-navigation/native";
import Factory from "lucide-react-native/icons/factory";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineBanner } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";

/** Leads the first admin of a new server, who has no plant yet, to Admin. */
export function SetupPrompt(): ReactElement | null {
  const { t } = useTranslation("admin");
  const navigation = useNavigation();
  const { roles, plantIds } = useCurrentUser();
  if (!roles.includes("admin") || plantIds.length > 0) return null;
  return (
    <InlineBanner
      variant="accent"
      icon={Factory}
      title={t("setup.promptTitle")}
      message={t("setup.promptMessage")}
      action={{ label: t("setup.promptAction"), onPress: () => navigation.navigate("Admin") }}
    />
  );
}
