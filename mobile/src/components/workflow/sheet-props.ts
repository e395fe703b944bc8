import type { LocalHazard } from "@/lib/hazards/types";

export interface WorkflowSheetProps {
  /** The hazard as it was when the sheet opened, so that a change made meanwhile is a conflict. */
  hazard: LocalHazard;
  onClose: () => void;
}
