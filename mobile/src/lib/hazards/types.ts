import type { ErrorDetails } from "../api/errors";
import type { Category, Hazard, HazardStatus, PhotoKind, Risk } from "../api/types";
import type { Change } from "./changes";

export type SyncState = "synced" | "pending" | "conflict" | "refused";

export type OutboxEntry = Change & {
  id: string;
  hazardId: string;
  /** The hazard version that the change is based on. */
  version: number;
  occurredAt: string;
  /** "held" waits until the user resolves an earlier entry of the same hazard. */
  state: "pending" | "held" | "conflict" | "refused";
  error: ErrorDetails | null;
};

/** `refNo` and `receivedAt` are null until the server has the hazard. */
export type StoredHazard = Omit<Hazard, "refNo" | "receivedAt"> & {
  refNo: string | null;
  receivedAt: string | null;
};

/** The stored state with the pending changes applied. */
export type LocalHazard = StoredHazard & {
  syncState: SyncState;
  outboxEntries: OutboxEntry[];
};

export type HazardListItem = Pick<
  LocalHazard,
  | "id"
  | "refNo"
  | "status"
  | "risk"
  | "category"
  | "description"
  | "plantId"
  | "zoneId"
  | "zoneName"
  | "reporterId"
  | "assigneeId"
  | "assigneeName"
  | "recurring"
  | "escalationLevel"
  | "reportedAt"
  | "acknowledgedAt"
  | "ackDueAt"
  | "closeDueAt"
  | "closedAt"
  | "warnPercent"
  | "syncState"
> & { photoId: string | null };

export type HazardListName = "mine" | "tasks" | "review" | "escalations";

/** The names match the query parameters of GET /hazards. */
export interface HazardListFilter {
  list?: HazardListName;
  search?: string;
  plant?: string;
  zone?: string;
  status?: HazardStatus[];
  state?: "open" | "closed";
  risk?: Risk;
  category?: Category;
  limit?: number;
}

export interface PhotoUpload {
  id: string;
  hazardId: string;
  kind: PhotoKind;
  /** "waiting": the server has not accepted the change that declares the photo. */
  state: "waiting" | "queued" | "failed" | "missing";
  attemptCount: number;
}
