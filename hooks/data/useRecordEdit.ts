import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createEdit, type Edit } from '@/domain/editedFields';
import { listEditConflicts } from '@/domain/operations/applyEdit';
import type { Failure } from '@/domain/operations/errors';
import type { CollectionName, RecordFields, RecordTypes } from '@/domain/records/types';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';

import { useRecordView } from './useRecords';

/**
 * Returns a function that turns a form's values into an edit of `record` as it was when the form opened. If
 * someone else has changed an edited field since, it shows their value and returns null; the next call replaces it.
 * `lateValues` are those that the form has shown since, because the record loaded after it opened.
 */
export function useRecordEdit<C extends CollectionName>(
  collection: C,
  record: Partial<RecordTypes[C]> | undefined,
  lateValues?: Partial<RecordTypes[C]>,
) {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushToast = useToaster();
  const initialRecordRef = useRef(record);
  const conflictValuesRef = useRef({});

  return function prepareEdit<Values extends Partial<RecordFields<C>>>(
    values: Values,
    onFailure = (failure: Failure): void => pushToast({ tone: 'danger', text: formatFailure(t, failure) }),
  ): Edit<Values> | null {
    const seenValues = { ...initialRecordRef.current, ...lateValues, ...conflictValuesRef.current };
    const edit = createEdit(values, seenValues as Record<keyof Values, unknown>);
    const currentRecord = view.getRecord(collection, record?.id);
    const [conflict] = currentRecord ? listEditConflicts(view, currentRecord, edit) : [];
    if (!currentRecord || !conflict) return edit;
    const { id: field, error } = conflict;
    conflictValuesRef.current = { ...conflictValuesRef.current, [field]: Reflect.get(currentRecord, field) };
    onFailure({ ...error, params: { ...error.params, isFormOpen: 1 } });
    return null;
  };
}
