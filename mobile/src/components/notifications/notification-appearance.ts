import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import HardHat from "lucide-react-native/icons/hard-hat";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageSquare from "lucide-react-native/icons/message-square";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Siren from "lucide-react-native/icons/siren";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import Wrench from "lucide-react-native/icons/wrench";

import type { NotificationType } from "@/lib/notifications/types";
import type { Variant } from "@/theme";

export const NOTIFICATION_APPEARANCE: Record<
  NotificationType,
  { icon: LucideIcon; variant: Variant }
> = {
  reported: { icon: Flag, variant: "accent" },
  high_risk: { icon: Siren, variant: "danger" },
  assigned: { icon: UserRoundPlus, variant: "info" },
  reviewed: { icon: ClipboardCheck, variant: "info" },
  acknowledged: { icon: HardHat, variant: "accent" },
  action_added: { icon: Wrench, variant: "accent" },
  submitted: { icon: ClipboardList, variant: "warning" },
  returned: { icon: Undo2, variant: "danger" },
  closed: { icon: CircleCheck, variant: "success" },
  rejected: { icon: CircleX, variant: "neutral" },
  duplicate: { icon: Copy, variant: "neutral" },
  comment: { icon: MessageSquare, variant: "neutral" },
  first_response: { icon: ShieldCheck, variant: "info" },
  confirmed_closed: { icon: HeartHandshake, variant: "success" },
  validation_needed: { icon: ClipboardList, variant: "warning" },
  sla_warning: { icon: Clock, variant: "warning" },
  escalated_level_1: { icon: AlarmClock, variant: "danger" },
  escalated_level_2: { icon: OctagonAlert, variant: "danger" },
};
