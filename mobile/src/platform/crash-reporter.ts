export type ErrorSource = "render" | "sync" | "push";

/** No method throws. Error messages are not sent, because they can quote a report or an email. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  captureError(error: unknown, source: ErrorSource): void;
}
