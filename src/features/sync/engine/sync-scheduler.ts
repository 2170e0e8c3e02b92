import { toApiError } from '@/services/api/api-error';

import { getBackoffDelayMs } from './backoff';
import type { CancelTimer, Clock } from './clock';

/** Runs sync attempts one at a time, and repeats a failed one with backoff. */
export class SyncScheduler {
  private failureCount = 0;
  private isStopped = false;
  private timer: { dueTime: number; cancel: CancelTimer } | undefined;
  private lastAttempt: Promise<void> = Promise.resolve();
  private queuedAttempt: Promise<void> | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly attemptSync: () => Promise<void>,
  ) {}

  /** Resolves when an attempt that started after this call has ended. Never rejects. */
  runNow(): Promise<void> {
    this.queuedAttempt ??= this.lastAttempt.then(() => {
      this.queuedAttempt = undefined;
      return this.runAttempt();
    });
    this.lastAttempt = this.queuedAttempt;
    return this.queuedAttempt;
  }

  runWithin(delayMs: number): void {
    if (delayMs === 0) {
      void this.runNow();
      return;
    }
    const dueTime = this.clock.now() + delayMs;
    if (this.isStopped || (this.timer && this.timer.dueTime <= dueTime)) return;
    this.cancelTimer();
    this.timer = { dueTime, cancel: this.clock.startTimer(() => void this.runNow(), delayMs) };
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer();
  }

  private async runAttempt(): Promise<void> {
    if (this.isStopped) return;
    this.cancelTimer();
    try {
      await this.attemptSync();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      const retryAfterMs = (toApiError(error).retryAfterSeconds ?? 0) * 1000;
      this.runWithin(Math.max(getBackoffDelayMs(this.failureCount), retryAfterMs));
    }
  }

  private cancelTimer(): void {
    this.timer?.cancel();
    this.timer = undefined;
  }
}
