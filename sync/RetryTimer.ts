import type { SyncDependencies } from './ports';

const BASE_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Schedules one retry at a time, with exponential backoff and jitter. */
export class RetryTimer {
  failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly dependencies: Pick<SyncDependencies, 'clock' | 'getRandomFraction'>) {}

  get isWaiting(): boolean {
    return this.cancelTimer !== null;
  }

  scheduleRetry(runRetry: () => void): void {
    const { clock, getRandomFraction } = this.dependencies;
    const maxDelayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.cancelRetry();
    this.cancelTimer = clock.startTimer(
      () => {
        this.cancelTimer = null;
        runRetry();
      },
      (maxDelayMs * (1 + getRandomFraction())) / 2,
    );
  }

  cancelRetry(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  resetBackoff(): void {
    this.cancelRetry();
    this.failureCount = 0;
  }
}
