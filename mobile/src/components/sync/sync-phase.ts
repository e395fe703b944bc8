import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

import type { useSyncStatus } from "@/hooks/use-sync-status";
import type { ColorName, Variant } from "@/theme";

export type SyncPhase = "attention" | "offline" | "serverError" | "sending" | "sent";

interface SyncPhaseAppearance {
  icon: LucideIcon;
  variant: Variant;
  inverseColor: ColorName;
}

export const SYNC_PHASE_APPEARANCES: Record<SyncPhase, SyncPhaseAppearance> = {
  attention: { icon: CloudAlert, variant: "danger", inverseColor: "dangerInverse" },
  offline: { icon: CloudOff, variant: "warning", inverseColor: "warningInverse" },
  serverError: { icon: CloudOff, variant: "warning", inverseColor: "warningInverse" },
  sending: { icon: CloudUpload, variant: "info", inverseColor: "warningInverse" },
  sent: { icon: CloudCheck, variant: "success", inverseColor: "successInverse" },
};

export function getSyncPhase(status: ReturnType<typeof useSyncStatus>): SyncPhase {
  if (status.attentionCount > 0 || status.failedPhotoCount > 0) return "attention";
  if (!status.isOnline || status.lastError === "offline") return "offline";
  if (status.lastError === "server") return "serverError";
  return status.unsentCount > 0 || status.photoCount > 0 ? "sending" : "sent";
}
