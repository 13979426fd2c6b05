import { isEqual } from 'es-toolkit';
import { createContext, useCallback, useSyncExternalStore } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import type { Company } from '@/domain/company/types';
import type { User } from '@/domain/people/types';
import type { CollectionName, QueryField, RecordTypes } from '@/domain/records/types';
import { useRequiredContext } from '@/hooks/interface/useRequiredContext';
import type { RecordView } from '@/sync/view/OptimisticView';

import { useSyncClient } from './useSyncClient';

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

/**
 * Derives a value from the view. `selectValue` runs after every change of the view and whenever its identity
 * changes; the component renders again only when the result differs in depth.
 */
export function useRecordSelector<Value>(selectValue: (view: RecordView) => Value): Value {
  const view = useRecordView();
  const getRevision = useCallback(() => view.revision, [view]);
  const selectFromView = useCallback(() => selectValue(view), [selectValue, view]);
  return useSyncExternalStoreWithSelector(
    view.subscribeToChanges,
    getRevision,
    null,
    selectFromView,
    isEqual,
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
