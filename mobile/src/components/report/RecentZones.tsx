import History from "lucide-react-native/icons/history";

import { ChipRow, SelectableChip } from "@/components/ui";
import { useRecentZoneIds } from "@/hooks/use-recent-zone-ids";
import { useReference } from "@/hooks/use-reference";
import { findLocation, isLocationActive } from "@/lib/report/zones";

export function RecentZones({ onSelect }: { onSelect: (zoneId: string) => void }) {
  const { data: reference } = useReference();
  const { data: zoneIds = [] } = useRecentZoneIds();
  const locations = reference
    ? zoneIds.map((zoneId) => findLocation(reference, zoneId)).filter(isLocationActive)
    : [];

  if (locations.length === 0) return null;

  return (
    <ChipRow scrollable>
      {locations.map(({ zone }, index) => (
        <SelectableChip
          key={zone.id}
          label={zone.name}
          icon={index === 0 ? History : undefined}
          onPress={() => onSelect(zone.id)}
        />
      ))}
    </ChipRow>
  );
}
