import type { AdminUser, AdminZone, ImportResult } from "@/lib/admin/types";
import { AdminNavigator } from "@/navigation/AdminNavigator";
import type { AdminStackParamList } from "@/navigation/admin-routes";

import type { FakeApi, FakeHandler } from "./fake-api";
import type { TestDevice } from "./prepare-device";
import { renderScreen } from "./render-screen";

export function buildAdminUser(overrides: Partial<AdminUser> = {}): AdminUser {
  return {
    id: "user-1",
    name: "Luis Ortega",
    email: "luis@example.test",
    phone: "",
    roles: ["assignee"],
    active: true,
    plantIds: ["plant-1"],
    zones: [],
    hod: null,
    openHazardCount: 0,
    ...overrides,
  };
}

export function buildAdminZone(overrides: Partial<AdminZone> = {}): AdminZone {
  return {
    id: "zone-1",
    name: "Loading dock",
    active: true,
    plantId: "plant-1",
    plantName: "Riverside",
    areaId: "area-1",
    areaName: "Warehouse",
    qrUrl: "https://cordon.test/z/0123456789abcdef",
    inCharges: [],
    ...overrides,
  };
}

export function buildImportResult(overrides: Partial<ImportResult> = {}): ImportResult {
  return {
    rowCount: 1,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    issueCount: 0,
    issues: [],
    changes: [],
    ignoredColumns: [],
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[]) {
  return { items, totalCount: items.length, nextOffset: null };
}

/** Renders the admin navigator at one screen, with `handlers` keyed like "GET /admin/plants". */
export function renderAdmin<Name extends keyof AdminStackParamList>(
  name: Name,
  params: AdminStackParamList[Name],
  handlers: Record<string, FakeHandler>,
): Promise<TestDevice> {
  return renderScreen(AdminNavigator, {
    params: { screen: name, params },
    arrange: ({ api }) => {
      Object.entries(handlers).forEach(([route, handler]) => api.on(route, handler));
    },
  });
}

export function listAdminWrites(api: FakeApi): unknown[] {
  return api.requests
    .filter(({ method, path }) => method !== "GET" && path.startsWith("/admin/"))
    .map(({ body }) => body);
}
