import type { HazardListItem } from "./types";

export interface Timer {
  kind: "ack" | "close";
  /** "stopped": the hazard was finished without reaching this timer's goal. */
  state: "running" | "warning" | "overdue" | "met" | "missed" | "stopped";
  dueAt: string;
  /** Negative when late. For a met or missed timer, the margin when its goal was reached. */
  remainingMs: number;
  elapsedFraction: number;
}

export type TimedHazard = Pick<
  HazardListItem,
  | "status"
  | "reportedAt"
  | "acknowledgedAt"
  | "ackDueAt"
  | "closeDueAt"
  | "closedAt"
  | "warnPercent"
>;

function computeTimer(hazard: TimedHazard, kind: Timer["kind"], now: number): Timer {
  const dueAt = kind === "ack" ? hazard.ackDueAt : hazard.closeDueAt;
  const closedAt = hazard.status === "Closed" ? hazard.closedAt : null;
  const reachedAt = kind === "ack" ? hazard.acknowledgedAt : closedAt;
  const startTime = Date.parse(hazard.reportedAt);
  const dueTime = Date.parse(dueAt);
  // A slow device clock must not show more time than the whole window.
  const endTime = reachedAt === null ? Math.max(now, startTime) : Date.parse(reachedAt);
  const remainingMs = dueTime - endTime;
  const elapsedFraction = Math.min(1, Math.max(0, (endTime - startTime) / (dueTime - startTime)));

  let state: Timer["state"];
  if (reachedAt !== null) {
    state = remainingMs >= 0 ? "met" : "missed";
  } else if (hazard.status === "Closed" || hazard.status === "Invalid") {
    state = "stopped";
  } else if (remainingMs <= 0) {
    state = "overdue";
  } else {
    state = elapsedFraction * 100 >= hazard.warnPercent ? "warning" : "running";
  }
  return { kind, state, dueAt, remainingMs, elapsedFraction };
}

export function getTimers(hazard: TimedHazard, now: number): { ack: Timer; close: Timer } {
  return { ack: computeTimer(hazard, "ack", now), close: computeTimer(hazard, "close", now) };
}

/** Returns the timer that is due next, or null for a finished hazard. */
export function getActiveTimer(hazard: TimedHazard, now: number): Timer | null {
  if (hazard.status === "Closed" || hazard.status === "Invalid") {
    return null;
  }
  return computeTimer(hazard, hazard.acknowledgedAt === null ? "ack" : "close", now);
}
