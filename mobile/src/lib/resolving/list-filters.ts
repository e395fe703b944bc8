import type { HazardListFilter } from "@/lib/hazards/types";

/** The part of a list's filter that the filter sheet edits. */
export type FilterSelection = Pick<HazardListFilter, "status" | "risk" | "category" | "zone">;

export function countFilters({ status = [], risk, category, zone }: FilterSelection): number {
  return status.length + [risk, category, zone].filter(Boolean).length;
}

export function toggleValue<Value>(
  values: readonly Value[] | undefined,
  value: Value,
): Value[] | undefined {
  const toggled = values?.includes(value)
    ? values.filter((other) => other !== value)
    : [...(values ?? []), value];
  return toggled.length > 0 ? toggled : undefined;
}
