import type { RemoteHazardFilter } from "@/lib/api/types";
import type { HazardListFilter } from "@/lib/hazards/types";
import type { PhotoSize } from "@/lib/photos/photo-files";

function buildKey(name: string, params?: object): readonly unknown[] {
  return params === undefined ? [name] : [name, params];
}

/** Every query key. A factory called without its parameter gives the prefix of all its keys. */
export const queryKeys = {
  /** The prefix of the queries that read the hazards, outbox and photo uploads in SQLite. */
  records: () => ["records"] as const,
  hazard: (hazardId: string) => ["records", "hazard", hazardId] as const,
  hazardList: (filter: HazardListFilter) => ["records", "hazard-list", filter] as const,
  hazardCounts: () => ["records", "hazard-counts"] as const,
  recentZoneIds: () => ["records", "recent-zone-ids"] as const,
  outbox: () => ["records", "outbox"] as const,
  photoUploads: (hazardId?: string) => ["records", "photo-uploads", hazardId] as const,
  openSummaries: (zoneId?: string) => ["records", "open-summaries", zoneId] as const,

  drafts: () => ["drafts"] as const,
  draftList: (keyPrefix: string) => ["drafts", keyPrefix] as const,
  draft: (key: string) => ["draft", key] as const,
  reference: () => ["reference"] as const,
  photoSources: () => ["photo-source"] as const,
  photoSource: (photoId: string, size: PhotoSize) => ["photo-source", photoId, size] as const,
  storedCopy: (queryKey: readonly unknown[]) => ["stored-copy", ...queryKey] as const,

  dashboard: (params?: object) => buildKey("dashboard", params),
  remoteHazards: (filter?: RemoteHazardFilter) => buildKey("remote-hazards", filter),
  remoteHazardCount: (filter: RemoteHazardFilter) => ["remote-hazards", "count", filter] as const,
  notifications: () => ["notifications"] as const,
  notificationPages: () => ["notifications", "pages"] as const,
  readMarks: () => ["read-marks"] as const,
  pushHintDismissal: () => ["push", "hint-dismissal"] as const,
  pushPermission: () => ["push", "permission"] as const,
  pushToken: () => ["push", "token"] as const,
  pushRegistration: (deviceToken?: object) => buildKey("push-registration", deviceToken),
  passkeys: () => ["passkeys"] as const,
  admin: (...parts: unknown[]) => ["admin", ...parts] as const,
};
