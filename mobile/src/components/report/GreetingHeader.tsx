import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";

import { SyncBadge } from "@/components/sync/SyncBadge";
import { HeaderPill, TabHeader } from "@/components/ui";
import { useCurrentTime } from "@/hooks/use-clock";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormat } from "@/hooks/use-format";
import { useHazardCounts } from "@/hooks/use-hazard-counts";
import { useReference } from "@/hooks/use-reference";

function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" {
  if (hour >= 4 && hour < 12) return "morning";
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

export function GreetingHeader() {
  const { t } = useTranslation("report");
  const navigation = useNavigation();
  const format = useFormat();
  const now = useCurrentTime();
  const user = useCurrentUser();
  const { data: reference } = useReference();
  const fixedCount = useHazardCounts().data?.mineClosed ?? 0;

  const plants = reference?.plants.filter(({ id }) => user.plantIds.includes(id)) ?? [];
  const plantName = plants.length === 1 ? plants[0]?.name : undefined;

  return (
    <TabHeader
      large
      eyebrow={[plantName, format.formatWeekdayDate(now)].filter(Boolean).join(" · ")}
      title={t(`home.greeting.${getDayPeriod(new Date(now).getHours())}`, {
        name: user.name.split(" ")[0] ?? user.name,
      })}
    >
      <SyncBadge />
      {fixedCount > 0 ? (
        <HeaderPill
          icon={CircleCheck}
          iconColor="successInverse"
          label={t("home.fixed", { count: fixedCount })}
          onPress={() =>
            navigation.navigate("HazardList", {
              title: t("home.fixedTitle"),
              filter: { list: "mine", status: ["Closed"] },
            })
          }
        />
      ) : null}
    </TabHeader>
  );
}
