import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Returns whether the user is in the app, as `ForegroundSignal` defines it. */
export function useIsForeground(): boolean {
  const { foregroundSignal } = useServices();
  return useSyncExternalStore(foregroundSignal.subscribeToChanges, foregroundSignal.isForeground);
}
