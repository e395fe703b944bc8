import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ModalSheet } from "@/components/ui";
import { useTimeZones } from "@/hooks/use-admin-queries";
import { formatTimeZoneName, formatUtcOffset } from "@/lib/admin/time-zones";

import { OptionSearch } from "./OptionSearch";
import { QueryContent } from "./QueryContent";

interface TimeZoneSheetProps {
  value: string;
  onChange: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ value, onChange, onClose }: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation("admin");
  const query = useTimeZones();
  return (
    <ModalSheet title={t("fields.timeZone")} subtitle={t("plant.timeZoneHint")} onClose={onClose}>
      <QueryContent query={query}>
        {(timeZones) => (
          <OptionSearch
            role="radio"
            placeholder={t("plant.timeZoneSearch")}
            emptyMessage={t("noMatches")}
            options={timeZones.map(({ name, utcOffsetMinutes }) => ({
              id: name,
              title: formatTimeZoneName(name),
              subtitle: formatUtcOffset(utcOffsetMinutes),
            }))}
            selectedIds={[value]}
            onPress={({ id }) => {
              onChange(id);
              onClose();
            }}
          />
        )}
      </QueryContent>
    </ModalSheet>
  );
}
