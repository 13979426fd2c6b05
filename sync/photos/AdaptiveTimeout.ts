import { SECOND_MS } from '@/domain/time';
import type { SyncDependencies } from '@/sync/ports';

const MIN_PART_TIMEOUT_MS = 6 * SECOND_MS;
/** A link that needs more is down rather than slow, and short timeouts notice its return sooner. */
const MAX_PART_TIMEOUT_MS = 60 * SECOND_MS;

/** Gives a part twice the time that the previous one took, so that a silently cut socket costs only seconds. */
export class AdaptiveTimeout {
  private timeoutMs = MIN_PART_TIMEOUT_MS;

  constructor(private readonly dependencies: Pick<SyncDependencies, 'clock' | 'getRandomFraction'>) {}

  /** Returns the function to call when the part has arrived, failed or timed out. */
  startTimer(onTimeout: () => void): () => void {
    const { clock, getRandomFraction } = this.dependencies;
    const startTime = clock.getTime();
    // The jitter keeps attempts from falling into step with periodic outages.
    const cancelTimer = clock.startTimer(onTimeout, this.timeoutMs * (1 + getRandomFraction() / 2));
    return () => {
      cancelTimer();
      const doubledMs = Math.max(2 * (clock.getTime() - startTime), MIN_PART_TIMEOUT_MS);
      this.timeoutMs = doubledMs > MAX_PART_TIMEOUT_MS ? MIN_PART_TIMEOUT_MS : doubledMs;
    };
  }
}
