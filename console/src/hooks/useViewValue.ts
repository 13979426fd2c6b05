import { useMemo, useSyncExternalStore } from 'react';

import { memoizeSelector } from '@/domain/records/memoizeSelector';
import type { RecordSource } from '@/domain/records/RecordStore';
import { useRecordView } from '@/hooks/data/useRecords';

/**
 * Derives a value that is too large to compare in depth. `selectValue` runs again only when a collection that it
 * read changes, and must keep its identity between renders.
 */
export function useViewValue<Value>(selectValue: (view: RecordSource) => Value): Value {
  const view = useRecordView();
  const selectMemoizedValue = useMemo(() => memoizeSelector(selectValue), [selectValue]);
  return useSyncExternalStore(view.subscribeToChanges, () => selectMemoizedValue(view));
}
