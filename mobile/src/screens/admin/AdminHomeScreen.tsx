import Factory from "lucide-react-native/icons/factory";
import FileUp from "lucide-react-native/icons/file-up";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Timer from "lucide-react-native/icons/timer";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { SetupCheck } from "@/components/admin/SetupCheck";
import { GroupedList, ListRow } from "@/components/ui";
import { useSetupCheck } from "@/hooks/use-admin-queries";
import type { AdminScreenProps } from "@/navigation/admin-routes";

export function AdminHomeScreen({ navigation }: AdminScreenProps<"AdminHome">): ReactElement {
  const { t } = useTranslation("admin");
  const query = useSetupCheck();

  return (
    <AdminScreen title={t("title")} query={query}>
      {({ findings }) => (
        <>
          <SetupCheck
            findings={findings}
            onPress={(type) =>
              type === "no_plants"
                ? navigation.navigate("Locations")
                : navigation.navigate("Finding", { type })
            }
          />
          <GroupedList title={t("home.manage")}>
            <ListRow
              icon={Factory}
              title={t("locations.title")}
              subtitle={t("home.locationsHint")}
              onPress={() => navigation.navigate("Locations")}
            />
            <ListRow
              icon={Users}
              iconVariant="info"
              title={t("users.title")}
              subtitle={t("home.usersHint")}
              onPress={() => navigation.navigate("Users")}
            />
            <ListRow
              icon={Timer}
              iconVariant="success"
              title={t("sla.title")}
              subtitle={t("home.slaHint")}
              onPress={() => navigation.navigate("SlaSettings")}
            />
          </GroupedList>
          <GroupedList title={t("home.tools")}>
            <ListRow
              icon={FileUp}
              iconVariant="neutral"
              title={t("import.title")}
              subtitle={t("home.importHint")}
              onPress={() => navigation.navigate("Import", { kind: "locations" })}
            />
            <ListRow
              icon={ScrollText}
              iconVariant="neutral"
              title={t("log.title")}
              subtitle={t("home.logHint")}
              onPress={() => navigation.navigate("ChangeLog")}
            />
          </GroupedList>
        </>
      )}
    </AdminScreen>
  );
}
