import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ErrorDetails } from "../api/errors";
import type { Category, HazardStatus, OpenSummary, PhotoKind, Risk } from "../api/types";
import type { Change } from "../hazards/changes";
import type { HazardListItem, PhotoUpload, StoredHazard } from "../hazards/types";

/** The last server state of each hazard, or the initial state of a report that is not sent yet. */
export const hazards = sqliteTable(
  "hazards",
  {
    id: text().primaryKey(),
    /** Null until the server has the hazard. */
    revision: integer(),
    /** Set when a full pull starts. Rows that it has not replaced by its end are deleted. */
    isStale: integer({ mode: "boolean" }).notNull().default(false),
    /** Set for a report that was made on this phone, which therefore has its photo files. */
    isReportedHere: integer({ mode: "boolean" }).notNull().default(false),
    data: text({ mode: "json" }).$type<StoredHazard>().notNull(),
  },
  (table) => [index("hazards_is_stale").on(table.isStale)],
);

/** Derived from `hazards` and `outbox`, so that a list parses no full hazard. */
export const listItems = sqliteTable(
  "list_items",
  {
    id: text().primaryKey(),
    referenceNumber: integer(),
    status: text().$type<HazardStatus>().notNull(),
    risk: text().$type<Risk>().notNull(),
    category: text().$type<Category>().notNull(),
    plantId: text().notNull(),
    zoneId: text().notNull(),
    reporterId: text(),
    assigneeId: text(),
    escalationLevel: integer().notNull(),
    adminMayValidate: integer({ mode: "boolean" }).notNull(),
    reportedAt: integer().notNull(),
    nextDueAt: integer().notNull(),
    finishedAt: integer(),
    searchText: text().notNull(),
    item: text({ mode: "json" }).$type<HazardListItem>().notNull(),
  },
  (table) => [
    index("list_items_reported_at").on(table.reportedAt),
    index("list_items_reporter").on(table.reporterId, table.reportedAt),
    index("list_items_status").on(table.status, table.nextDueAt),
  ],
);

export const outbox = sqliteTable(
  "outbox",
  {
    position: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    hazardId: text().notNull(),
    version: integer().notNull(),
    occurredAt: text().notNull(),
    change: text({ mode: "json" }).$type<Change>().notNull(),
    state: text().$type<"pending" | "conflict" | "refused">().notNull().default("pending"),
    error: text({ mode: "json" }).$type<ErrorDetails>(),
  },
  (table) => [index("outbox_hazard").on(table.hazardId)],
);

/** Photos that the server has not confirmed. Their files are never evicted. */
export const photoUploads = sqliteTable("photo_uploads", {
  id: text().primaryKey(),
  hazardId: text().notNull(),
  changeId: text().notNull(),
  kind: text().$type<PhotoKind>().notNull(),
  state: text().$type<PhotoUpload["state"]>().notNull().default("waiting"),
  attemptCount: integer().notNull().default(0),
  nextAttemptAt: integer().notNull().default(0),
});

/** Every photo file on the phone. `path` is relative to the document directory. */
export const photoFiles = sqliteTable("photo_files", {
  path: text().primaryKey(),
  photoId: text().notNull(),
  size: text().$type<"thumbnail" | "full">().notNull(),
});

export const openSummaries = sqliteTable(
  "open_summaries",
  {
    id: text().primaryKey(),
    zoneId: text().notNull(),
    data: text({ mode: "json" }).$type<OpenSummary>().notNull(),
  },
  (table) => [index("open_summaries_zone").on(table.zoneId)],
);

export const drafts = sqliteTable("drafts", {
  key: text().primaryKey(),
  value: text({ mode: "json" }).notNull(),
});

export const syncMetadata = sqliteTable("sync_metadata", {
  key: text().$type<"cursor" | "serverTime" | "lastSyncedAt" | "openSummariesEtag">().primaryKey(),
  value: text().notNull(),
});
