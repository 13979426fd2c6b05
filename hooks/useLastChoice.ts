import type { CollectionName } from '@/domain/records/types';
import { rememberChoice } from '@/redux/slices/lastChoicesSlice';

import { useRecord } from './data/useRecords';
import { useAppDispatch, useAppSelector } from './useInterfaceStore';

/** Returns the ID last chosen in the form field `fieldName`, if its record still exists, and its setter. */
export function useLastChoice(
  fieldName: string,
  collection: CollectionName,
): [string | null, (recordId: string) => void] {
  const dispatch = useAppDispatch();
  const record = useRecord(
    collection,
    useAppSelector((state) => state.lastChoices[fieldName]),
  );
  return [record?.id ?? null, (recordId) => dispatch(rememberChoice({ fieldName, recordId }))];
}
