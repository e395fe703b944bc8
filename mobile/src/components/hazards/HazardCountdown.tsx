import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";

import { useCurrentTime } from "@/hooks/use-clock";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormat } from "@/hooks/use-format";
import { getActiveTimer, type Timer } from "@/lib/hazards/timers";
import type { HazardListItem } from "@/lib/hazards/types";
import type { Variant } from "@/theme";

import { IconText } from "./IconText";

const STATE_VARIANTS: Partial<Record<Timer["state"], Variant>> = {
  warning: "warning",
  overdue: "danger",
};

/** The only part of a row that subscribes to the clock. */
export function HazardCountdown({ hazard }: { hazard: HazardListItem }) {
  const { t } = useTranslation("hazards");
  const { formatDuration } = useFormat();
  const { roles } = useCurrentUser();
  const timer = getActiveTimer(hazard, useCurrentTime());
  if (!timer) return null;

  // "Ack" is the word of those who acknowledge or supervise. A reporter waits for a response.
  const isReporterOnly = roles.every((role) => role === "reporter");
  const wording = timer.kind === "ack" && isReporterOnly ? "response" : timer.kind;
  const direction = timer.state === "overdue" ? "late" : "left";
  const duration = formatDuration(Math.abs(timer.remainingMs));
  return (
    <IconText
      icon={Clock}
      text={t(`countdown.${wording}.${direction}`, { duration })}
      variant={STATE_VARIANTS[timer.state]}
      textVariant="badge"
    />
  );
}
