export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Doubles the delay with each failure after the first. */
export function computeRetryDelay(failureCount: number, policy: BackoffPolicy): number {
  return Math.min(policy.maxDelayMs, policy.initialDelayMs * 2 ** (failureCount - 1));
}

/** Half of the delay is random, so that a recovered server does not get every phone at once. */
export function computeJitteredRetryDelay(failureCount: number, policy: BackoffPolicy): number {
  return computeRetryDelay(failureCount, policy) * (0.5 + Math.random() / 2);
}
