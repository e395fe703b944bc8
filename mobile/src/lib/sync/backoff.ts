export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Doubles the delay with each failure after the first. */
export function computeRetryDelay(failureCount: number, policy: BackoffPolicy): number {
  return Math.min(policy.maxDelayMs, policy.initialDelayMs * 2 ** (failureCount - 1));
}
