const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns the delay after `failureCount` consecutive failures: 2 s, doubling, capped at 5 min. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
