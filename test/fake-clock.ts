import type { CancelTimer, Clock } from '@/features/sync/engine/clock';

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** A clock whose time passes only through `advance`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private time = Date.UTC(2027, 0, 1)) {}

  now(): number {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Returns the time until the next timer fires, or null when none is running. */
  getNextDelayMs(): number | null {
    if (this.timers.size === 0) return null;
    return Math.min(...[...this.timers].map((timer) => timer.dueTime)) - this.time;
  }

  advance(durationMs: number): void {
    this.time += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueTime <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }
}
