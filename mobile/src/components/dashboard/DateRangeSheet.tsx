import { lightFormat } from "date-fns/lightFormat";
import { subDays } from "date-fns/subDays";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ChipRow,
  DateField,
  LabeledButton,
  ModalSheet,
  SectionLabel,
  SelectableChip,
} from "@/components/ui";
import { getRangeError, PRESET_DAY_COUNTS } from "@/lib/dashboard/date-range";
import type { DateRange } from "@/lib/dashboard/types";

import { useRangeLabel } from "./use-range-label";

interface DateRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

function resolveDates(range: DateRange): { from: string; to: string } {
  if (!("days" in range)) return range;
  const today = new Date();
  return {
    from: lightFormat(subDays(today, range.days - 1), "yyyy-MM-dd"),
    to: lightFormat(today, "yyyy-MM-dd"),
  };
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation("dashboard");
  const getRangeLabel = useRangeLabel();
  const [dates, setDates] = useState(() => resolveDates(range));
  const error = getRangeError(dates.from, dates.to);

  return (
    <ModalSheet
      title={t("filters.dateRange")}
      onClose={onClose}
      footer={
        <LabeledButton
          label={t("filters.applyDates")}
          disabled={error !== null}
          onPress={() => onChange(dates)}
        />
      }
    >
      <ChipRow>
        {PRESET_DAY_COUNTS.map((days) => (
          <SelectableChip
            key={days}
            role="radio"
            label={getRangeLabel({ days })}
            selected={"days" in range && range.days === days}
            onPress={() => onChange({ days })}
          />
        ))}
      </ChipRow>
      <SectionLabel label={t("filters.customDates")} />
      <DateField
        label={t("filters.from")}
        value={dates.from}
        onChange={(from) => setDates({ ...dates, from })}
      />
      <DateField
        label={t("filters.to")}
        value={dates.to}
        onChange={(to) => setDates({ ...dates, to })}
        error={error ? t(`filters.errors.${error}`) : undefined}
      />
    </ModalSheet>
  );
}
