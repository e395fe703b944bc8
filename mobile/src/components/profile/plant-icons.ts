import type { LucideIcon } from "lucide-react-native";
import Building from "lucide-react-native/icons/building";
import Factory from "lucide-react-native/icons/factory";
import Tractor from "lucide-react-native/icons/tractor";
import Wheat from "lucide-react-native/icons/wheat";

import type { Plant } from "@/lib/api/types";

export const PLANT_ICONS: Record<Plant["type"], LucideIcon> = {
  plant: Factory,
  processing: Wheat,
  farm: Tractor,
  office: Building,
};
