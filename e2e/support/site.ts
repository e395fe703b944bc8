import { requestApi, type SiteUser } from "./api";

interface SiteZone {
  id: string;
  name: string;
  qrUrl: string;
}

type SiteUserKey =
  | "reporter"
  | "secondReporter"
  | "assignee"
  | "secondAssignee"
  | "ehs"
  | "hod"
  | "management"
  | "admin"
  | "inactive";

/** A plant of one test's own. Both assignees are in charge of all three zones. */
export interface Site {
  plantId: string;
  plantName: string;
  areaName: string;
  zones: [SiteZone, SiteZone, SiteZone];
  users: Record<SiteUserKey, SiteUser>;
}

export function createSite(): Promise<Site> {
  return requestApi<Site>("/dev/sites", { method: "POST" });
}
