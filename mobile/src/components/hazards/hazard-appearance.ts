import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import HardHat from "lucide-react-native/icons/hard-hat";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Info from "lucide-react-native/icons/info";
import Leaf from "lucide-react-native/icons/leaf";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Zap from "lucide-react-native/icons/zap";

import type { Category, HazardStatus, Risk } from "@/lib/api/types";
import type { ColorName, Variant } from "@/theme";

export const RISK_VARIANTS: Record<Risk, Variant> = {
  High: "danger",
  Medium: "warning",
  Low: "info",
};

/** A chosen risk. An amber dark enough for white text looks brown, so Medium has dark text. */
export const SELECTED_RISK_COLORS: Record<Risk, { fill: ColorName; text: ColorName }> = {
  High: { fill: "dangerSolid", text: "textInverse" },
  Medium: { fill: "warningBright", text: "textPrimary" },
  Low: { fill: "infoDeep", text: "textInverse" },
};

export const RISK_ICONS: Record<Risk, LucideIcon> = {
  High: CircleAlert,
  Medium: TriangleAlert,
  Low: Info,
};

export const STATUS_VARIANTS: Record<HazardStatus, Variant> = {
  Reported: "neutral",
  Assigned: "info",
  Acknowledged: "accent",
  PendingValidation: "warning",
  Returned: "danger",
  Closed: "success",
  Invalid: "neutral",
};

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  Safety: HardHat,
  Health: HeartPulse,
  Environment: Leaf,
  NearMiss: Zap,
};
