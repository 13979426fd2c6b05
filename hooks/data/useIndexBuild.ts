import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';

import type { IndexClass } from '@/domain/records/RecordIndex';

import { scheduleIndexBuild } from './scheduleIndexBuild';
import { useRecordView } from './useRecords';

/** Builds an index of the view behind the screen, while `isEnabled` holds. Returns whether it is built. */
export function useIndexBuild(indexClass: IndexClass, isEnabled = true): boolean {
  const index = useRecordView().getIndex(indexClass);
  const subscribeToBuild = useCallback(
    (onBuilt: () => void) => (isEnabled && !index.isBuilt ? scheduleIndexBuild(index, onBuilt) : noop),
    [index, isEnabled],
  );
  return useSyncExternalStore(subscribeToBuild, () => index.isBuilt);
}
