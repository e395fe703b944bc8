import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";

import type { Compliance, Dashboard, DashboardWeek } from "@/lib/dashboard/types";

const FIRST_MONDAY = new Date(2025, 0, 6);

export function buildCompliance(onTimeCount: number, dueCount: number): Compliance {
  return {
    compliancePercent: dueCount === 0 ? null : (100 * onTimeCount) / dueCount,
    dueCount,
    dueFilter: { state: "valid" },
    onTimeCount,
    onTimeFilter: { onTime: true },
    lateCount: dueCount - onTimeCount,
    lateFilter: { onTime: false },
  };
}

/** One week for each of `identifiedCounts`, from Monday 6 January 2025. */
export function buildWeeks(identifiedCounts: number[]): DashboardWeek[] {
  return identifiedCounts.map((identifiedCount, index) => {
    const from = lightFormat(addDays(FIRST_MONDAY, 7 * index), "yyyy-MM-dd");
    const to = lightFormat(addDays(FIRST_MONDAY, 7 * index + 6), "yyyy-MM-dd");
    return {
      from,
      to,
      identifiedCount,
      identifiedFilter: { from, to },
      highRiskCount: 0,
      highRiskFilter: { from, to, risk: "High" },
      closedCount: 0,
      closedFilter: { closedFrom: from, closedTo: to },
    };
  });
}

/** A plant without hazards. */
export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    from: "2025-01-06",
    to: "2025-01-26",
    identifiedCount: 0,
    identifiedFilter: { state: "valid" },
    openCount: 0,
    openFilter: { state: "open" },
    closedCount: 0,
    closedFilter: { state: "closed" },
    olderOpenCount: 0,
    olderOpenFilter: { reportedBefore: "2025-01-06" },
    overdueCount: 0,
    overdueFilter: { overdue: true },
    closureCount: 0,
    closureFilter: { closedFrom: "2025-01-06" },
    medianCloseMinutes: null,
    slaCompliance: buildCompliance(0, 0),
    ackCompliance: buildCompliance(0, 0),
    previous: {
      from: "2024-12-16",
      to: "2025-01-05",
      identifiedCount: 0,
      closureCount: 0,
      medianCloseMinutes: null,
      slaCompliancePercent: null,
      ackCompliancePercent: null,
    },
    weeks: buildWeeks([0, 0, 0]),
    openByRisk: [],
    byPlant: [{ plantId: "plant-1", name: "Riverside Plant", count: 0, filter: {} }],
    byZone: [],
    byCategory: [],
    byControlType: [],
    recurringZones: [],
    ...overrides,
  };
}
