import { getListTabs } from "@/lib/resolving/list-tabs";

import { useCurrentUser } from "./use-current-user";
import { useHazardCounts } from "./use-hazard-counts";

/** The number of hazards in the user's My Tasks and Review Queue. */
export function useWaitingWorkCount(): number {
  const tabs = getListTabs(useCurrentUser());
  const { data: counts } = useHazardCounts();
  if (!counts) return 0;
  const taskCount = tabs.includes("tasks") ? counts.tasks : 0;
  const reviewCount = tabs.includes("review") ? counts.toReview + counts.toValidate : 0;
  return taskCount + reviewCount;
}
