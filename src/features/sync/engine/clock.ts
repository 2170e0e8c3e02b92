export type CancelTimer = () => void;

export interface Clock {
  /** Returns the device's time in epoch milliseconds. */
  now(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/**
 * Returns the `updatedAt` of an edit. It is later than `previousUpdatedAt` even on a slow clock, so
 * an edit always wins against the version that it replaces.
 */
export function getNextUpdatedAt(clock: Clock, previousUpdatedAt: string | undefined): string {
  const minimumTime = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(clock.now(), minimumTime)).toISOString();
}
