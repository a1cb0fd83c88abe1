const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 600_000;

/** Returns the exponential backoff of a background request, in milliseconds. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
