import { useEffect, useState, useSyncExternalStore } from 'react';

import { rankSignals } from '@/domain/ble/tagSignal';
import { getBleBlocker } from '@/services/ble/BleScanner';
import { startTagSweep, type SweepUpdate } from '@/services/ble/startTagSweep';
import { systemClock } from '@/services/DataServices';

import { useLatestCallback } from './useLatestCallback';
import { useServices } from './useServices';

export function useBleStatus() {
  const { bleScanner } = useServices();
  const status = useSyncExternalStore(bleScanner.subscribeToStatus, bleScanner.getStatus);
  return { blocker: getBleBlocker(status), scanState: status.scanState };
}

/** Listens for Bluetooth tags while `isActive`, and calls `onUpdate` a few times a second. */
export function useTagSweep(isActive: boolean, onUpdate: (update: SweepUpdate) => void): void {
  const { bleScanner, foregroundSignal } = useServices();
  const handleUpdate = useLatestCallback(onUpdate);
  useEffect(() => {
    if (!isActive) return;
    // Android can report an absence only at its end, and that time was not spent listening.
    const clock = { ...systemClock, getTime: foregroundSignal.getLastActiveTime };
    return startTagSweep(bleScanner, clock, handleUpdate);
  }, [bleScanner, foregroundSignal, handleUpdate, isActive]);
}

/** Returns the latest update with its signals in a stable order of strength, or null while there is no scan. */
export function useRankedSweep(
  isActive: boolean,
  onUpdate: (update: SweepUpdate) => void,
): SweepUpdate | null {
  const [latestUpdate, setLatestUpdate] = useState<SweepUpdate | null>(null);
  useTagSweep(isActive, (update) => {
    onUpdate(update);
    setLatestUpdate((previous) =>
      update.isFinal ? null : { ...update, signals: rankSignals(update.signals, previous?.signals ?? []) },
    );
  });
  return latestUpdate;
}
