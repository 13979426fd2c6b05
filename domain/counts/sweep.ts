import type { Timestamp } from '@/domain/records/types';
import { SECOND_MS } from '@/domain/time';
import type { Tool } from '@/domain/tools/types';

import type { SweepWarning } from './types';

/** Three intervals of a tag that advertises every 10 seconds. */
export const MIN_SWEEP_DURATION_MS = 30 * SECOND_MS;
/** Android pauses the app briefly to deliver a tapped NFC tag, which is no interruption. */
const MAX_SWEEP_GAP_MS = 3 * SECOND_MS;

/** How long, and how continuously, a count has listened for Bluetooth tags. */
export interface Sweep {
  durationMs: number;
  listenedUntil: Timestamp | null;
  wasInterrupted: boolean;
}

export const EMPTY_SWEEP: Sweep = { durationMs: 0, listenedUntil: null, wasInterrupted: false };

/** Adds unbroken listening from `listeningSince` to `now`, less the part that `sweep` already includes. */
export function extendSweep(sweep: Sweep, listeningSince: Timestamp, now: Timestamp): Sweep {
  const listenedUntil = sweep.listenedUntil ?? listeningSince;
  return {
    durationMs: sweep.durationMs + Math.max(0, now - Math.max(listeningSince, listenedUntil)),
    listenedUntil: now,
    wasInterrupted:
      sweep.wasInterrupted || (sweep.durationMs > 0 && listeningSince - listenedUntil > MAX_SWEEP_GAP_MS),
  };
}

/** Returns why more listening could find some of `missingTools`, or null when it could not. */
export function getSweepWarning(
  sweep: Sweep,
  missingTools: readonly Tool[],
  isListening: boolean,
): SweepWarning | null {
  if (!missingTools.some((tool) => tool.bleTagId !== null)) return null;
  if (sweep.wasInterrupted || (!isListening && sweep.durationMs > 0)) return 'interrupted';
  return sweep.durationMs < MIN_SWEEP_DURATION_MS ? 'too_short' : null;
}
