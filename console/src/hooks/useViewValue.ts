import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';

import { useRecordView } from '@/hooks/data/useRecords';
import type { RecordView } from '@/sync/view/OptimisticView';

/**
 * Derives a value from the view at low priority, for results too large to compare in depth. `selectValue` must
 * keep its identity between renders.
 */
export function useViewValue<Value>(selectValue: (view: RecordView) => Value): Value {
  const view = useRecordView();
  const revision = useDeferredValue(useSyncExternalStore(view.subscribeToChanges, () => view.revision));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The view is mutable; `revision` marks its changes.
  return useMemo(() => selectValue(view), [selectValue, view, revision]);
}
