import type { TagSignal } from '@/domain/ble/tagSignal';
import { TagTracker } from '@/domain/ble/TagTracker';
import type { Timestamp } from '@/domain/records/types';
import type { Clock, Unsubscribe } from '@/sync/ports';

import type { BleScanner } from './BleScanner';

/** Screens render at this rate, however many advertisements arrive. */
export const SWEEP_UPDATE_INTERVAL_MS = 400;

export interface SweepUpdate {
  /** Every tag that was heard recently. */
  signals: TagSignal[];
  /** The tags that were heard since the previous update. */
  freshSignals: TagSignal[];
  /** The scan has run without a break from this time until `now`. */
  listeningSince: Timestamp;
  now: Timestamp;
  /** True for the last update before a break in the scan, or before the sweep stops. */
  isFinal: boolean;
}

/** Listens for tags until the returned function is called. `onUpdate` runs only while the scan does. */
export function startTagSweep(
  scanner: BleScanner,
  clock: Clock,
  onUpdate: (update: SweepUpdate) => void,
): Unsubscribe {
  const tracker = new TagTracker();
  let listeningSince: Timestamp | null = null;
  let updatedAt: Timestamp = 0;
  let cancelTimer: Unsubscribe | undefined;

  function scheduleUpdate(): void {
    cancelTimer = clock.startTimer(() => emitUpdate(false), SWEEP_UPDATE_INTERVAL_MS);
  }

  function emitUpdate(isFinal: boolean): void {
    if (listeningSince === null) return;
    const now = clock.getTime();
    const signals = tracker.listSignals(now);
    const freshSignals = signals.filter((signal) => signal.heardAt >= updatedAt);
    const update = { signals, freshSignals, listeningSince, now, isFinal };
    updatedAt = now;
    cancelTimer?.();
    if (isFinal) listeningSince = null;
    else scheduleUpdate();
    onUpdate(update);
  }

  function handleScanStateChange(): void {
    if (scanner.getStatus().scanState !== 'scanning') return emitUpdate(true);
    if (listeningSince !== null) return;
    listeningSince = clock.getTime();
    scheduleUpdate();
  }

  const subscriptions = [
    scanner.subscribeToStatus(handleScanStateChange),
    scanner.subscribeToAdvertisements((advertisement) =>
      tracker.addAdvertisement(advertisement, clock.getTime()),
    ),
  ];
  handleScanStateChange();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    emitUpdate(true);
  };
}
