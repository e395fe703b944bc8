import { useTranslation } from "react-i18next";

import { SegmentedTabs } from "@/components/ui";
import { useHazardCounts } from "@/hooks/use-hazard-counts";
import type { ListTab } from "@/lib/resolving/list-tabs";

interface ListTabsProps {
  tabs: readonly ListTab[];
  value: ListTab;
  onChange: (tab: ListTab) => void;
}

export function ListTabs({ tabs, value, onChange }: ListTabsProps) {
  const { t } = useTranslation("hazards");
  const { data: counts } = useHazardCounts();
  // Only lists of waiting work have a badge.
  const badgeCounts: Partial<Record<ListTab, number>> = counts
    ? {
        tasks: counts.tasks,
        review: counts.toReview + counts.toValidate,
        escalations: counts.escalations,
      }
    : {};

  return (
    <SegmentedTabs
      options={tabs.map((tab) => ({
        value: tab,
        label: t(`myItems.tabs.${tab}`),
        count: badgeCounts[tab],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
