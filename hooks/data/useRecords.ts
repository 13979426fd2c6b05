import { identity, isEqualWith } from 'es-toolkit';
import { createContext, useMemo, useSyncExternalStore } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import type { Company } from '@/domain/company/types';
import type { User } from '@/domain/people/types';
import { getHistoricalRecord } from '@/domain/records/archivedRecords';
import type { CollectionName, QueryField, RecordTypes } from '@/domain/records/types';
import { useRequiredContext } from '@/hooks/interface/useRequiredContext';
import type { RecordView } from '@/sync/view/OptimisticView';

import { useSyncClient } from './useSyncClient';

/** Bounds the comparison of a selector's results. A value that both share by identity does not count. */
const MAX_COMPARED_VALUE_COUNT = 1000;

export const RecordViewContext = createContext<RecordView | null>(null);

/** Returns the view without subscribing to it. Use it in event handlers. */
export function useRecordView(): RecordView {
  return useRequiredContext(RecordViewContext, 'RecordViewContext');
}

function useStableRead<Value>(readValue: (view: RecordView) => Value): Value {
  const view = useRecordView();
  return useSyncExternalStore(view.subscribeToChanges, () => readValue(view));
}

export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | null | undefined,
): RecordTypes[C] | undefined {
  return useStableRead((view) => view.getRecord(collection, id));
}

/** As `useRecord`, but also finds an archived record, which history still names. */
export function useHistoricalRecord<C extends CollectionName>(
  collection: C,
  id: string | null | undefined,
): RecordTypes[C] | undefined {
  return useStableRead((view) => getHistoricalRecord(view, collection, id));
}

export function useRecordQuery<C extends CollectionName>(
  collection: C,
  field: QueryField<C>,
  value: string,
): readonly RecordTypes[C][] {
  return useStableRead((view) => view.queryRecords(collection, field, value));
}

export function useRecordList<C extends CollectionName>(collection: C): readonly RecordTypes[C][] {
  return useStableRead((view) => view.listRecords(collection));
}

/** Compares in depth, but treats values as different once `MAX_COMPARED_VALUE_COUNT` is exceeded. */
function isEqualWithinLimit(left: unknown, right: unknown): boolean {
  let comparedCount = 0;
  return isEqualWith(left, right, (leftValue, rightValue) => {
    if (leftValue === rightValue) return true;
    comparedCount += 1;
    return comparedCount > MAX_COMPARED_VALUE_COUNT ? false : undefined;
  });
}

/**
 * Derives a value from the view. The pure `selectValue` runs again when something that it read changes, and when
 * its own identity changes, so a costly one needs `useCallback`. An equal result keeps its identity and causes no
 * render, unless it is too large to compare.
 */
export function useRecordSelector<Value>(selectValue: (view: RecordView) => Value): Value {
  const view = useRecordView();
  const getValue = useMemo(() => view.trackSelector(selectValue), [selectValue, view]);
  return useSyncExternalStoreWithSelector<Value, Value>(
    view.subscribeToChanges,
    getValue,
    null,
    identity,
    isEqualWithinLimit,
  );
}

function useRequiredRecord<C extends CollectionName>(collection: C, id: string): RecordTypes[C] {
  const record = useRecord(collection, id);
  if (!record) throw new Error(`The view has no record ${id} in ${collection}`);
  return record;
}

export function useCurrentUser(): User {
  return useRequiredRecord('users', useSyncClient().session.userId);
}

export function useCompany(): Company {
  return useRequiredRecord('companies', useSyncClient().session.companyId);
}
