import { clamp } from 'es-toolkit';

import { SECOND_MS } from '@/domain/time';

/** Short enough that a cut wastes little, long enough that headers and latency are a small part of a request. */
const TARGET_DURATION_MS = 2 * SECOND_MS;
/** A request that took longer causes no growth, which would end in a timeout. */
const MAX_GROWTH_DURATION_MS = 10 * SECOND_MS;
const MIN_GROWTH_FACTOR = 1.25;
const SHRINK_DIVISOR = 4;

interface SizeBounds {
  minSize: number;
  initialSize: number;
  maxSize: number;
}

/** The size of the next request, in any unit. It shrinks after any failure and grows after a success. */
export class AdaptiveSize {
  value: number;

  constructor(private readonly bounds: SizeBounds) {
    this.value = bounds.initialSize;
  }

  /** Grows from `requestSize`, so that a series of small requests does not vouch for a large one. */
  recordSuccess(requestSize: number, durationMs: number): void {
    if (durationMs > MAX_GROWTH_DURATION_MS) return;
    const growthFactor = Math.max(TARGET_DURATION_MS / Math.max(durationMs, 1), MIN_GROWTH_FACTOR);
    this.setValue(Math.max(this.value, requestSize * growthFactor));
  }

  recordFailure(requestSize: number): void {
    this.setValue(Math.min(this.value, requestSize) / SHRINK_DIVISOR);
  }

  private setValue(value: number): void {
    this.value = clamp(Math.ceil(value), this.bounds.minSize, this.bounds.maxSize);
  }
}
