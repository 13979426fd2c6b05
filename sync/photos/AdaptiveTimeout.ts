import { SECOND_MS } from '@/domain/time';
import type { SyncDependencies } from '@/sync/ports';

const MIN_PART_TIMEOUT_MS = 6 * SECOND_MS;
/** A link that needs more is down rather than slow, and short timeouts notice its return sooner. */
const MAX_PART_TIMEOUT_MS = 60 * SECOND_MS;

/** Gives a part twice the time that the previous one took, so that a silently cut socket costs only seconds. */
export class AdaptiveTimeout {
  private timeoutMs = MIN_PART_TIMEOUT_MS;

  constructor(private readonly dependencies: Pick<SyncDependencies, 'clock' | 'getRandomFraction'>) {}

  /** Returns the function that ends the timer. The duration of an aborted part says nothing about the link. */
  startTimer(onTimeout: () => void): (isAborted?: boolean) => void {
    const { clock, getRandomFraction } = this.dependencies;
    const startTime = clock.getTime();
    const recordDuration = () => {
      const doubledMs = Math.max(2 * (clock.getTime() - startTime), MIN_PART_TIMEOUT_MS);
      this.timeoutMs = doubledMs > MAX_PART_TIMEOUT_MS ? MIN_PART_TIMEOUT_MS : doubledMs;
    };
    // The jitter keeps attempts from falling into step with periodic outages.
    const delayMs = this.timeoutMs * (1 + getRandomFraction() / 2);
    const cancelTimer = clock.startTimer(() => {
      recordDuration();
      onTimeout();
    }, delayMs);
    return (isAborted) => {
      cancelTimer();
      if (!isAborted) recordDuration();
    };
  }
}
