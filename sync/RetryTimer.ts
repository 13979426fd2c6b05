import type { SyncDependencies } from './ports';

const NETWORK_BACKOFF = { baseDelayMs: 500, maxDelayMs: 30_000 };

/** Schedules one retry at a time, with exponential backoff and jitter. */
export class RetryTimer {
  failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly dependencies: Pick<SyncDependencies, 'clock' | 'getRandomFraction'>,
    private readonly backoff = NETWORK_BACKOFF,
  ) {}

  get isWaiting(): boolean {
    return this.cancelTimer !== null;
  }

  scheduleRetry(runRetry: () => void): void {
    const { clock, getRandomFraction } = this.dependencies;
    const delayMs = Math.min(this.backoff.baseDelayMs * 2 ** this.failureCount, this.backoff.maxDelayMs);
    this.failureCount += 1;
    this.cancelRetry();
    this.cancelTimer = clock.startTimer(
      () => {
        this.cancelTimer = null;
        runRetry();
      },
      (delayMs * (1 + getRandomFraction())) / 2,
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
