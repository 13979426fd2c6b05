export const DOUBLE_TAP_WINDOW_MS = 500;
/** Less than a touch target, so that a tap on the neighbouring control counts. */
export const DOUBLE_TAP_SLOP_POINTS = 40;

export interface Tap {
  x: number;
  y: number;
  /** When the system registered the touch. */
  eventTime: number;
  /** When JavaScript received it, which a busy thread delays. It need not share a clock with `eventTime`. */
  deliveryTime: number;
  /** Whether the control under it is meant to be tapped in quick succession. */
  isRepeatable: boolean;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  const getDifference = (field: Exclude<keyof Tap, 'isRepeatable'>) => Math.abs(second[field] - first[field]);
  // Taps that are delivered together were both aimed before the screen showed the result of the first.
  const intervalMs = Math.min(getDifference('eventTime'), getDifference('deliveryTime'));
  const distance = Math.max(getDifference('x'), getDifference('y'));
  return intervalMs < DOUBLE_TAP_WINDOW_MS && distance < DOUBLE_TAP_SLOP_POINTS;
}

/** Recognises the second tap of a double tap by its time and position, whichever control it lands on. */
export class DoubleTapDetector {
  private lastTap: Tap | null = null;

  /** Returns whether `tap` is an action of its own. A rejected tap does not extend the window. */
  acceptTap(tap: Tap): boolean {
    const { lastTap } = this;
    if (lastTap && isDoubleTap(lastTap, tap) && !(lastTap.isRepeatable && tap.isRepeatable)) return false;
    this.lastTap = tap;
    return true;
  }
}
