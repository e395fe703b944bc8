import type { Category, RemoteHazardFilter, Schemas } from "@/lib/api/types";

export type Dashboard = Schemas["Dashboard"];
export type DashboardWeek = Schemas["DashboardWeek"];
export type Compliance = Schemas["Compliance"];

/** A preset is sent as `days`, so that its stored figures keep their cache key from day to day. */
export type DateRange = { days: number } | { from: string; to: string };

export interface DashboardFilter {
  range: DateRange;
  plant?: string;
  category?: Category;
}

export type OpenHazardList = (title: string, filter: RemoteHazardFilter) => void;
