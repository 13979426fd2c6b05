import { useEffect, useEffectEvent, useRef } from 'react';

import type { CollectionName, RecordTypes } from '@/domain/records/types';

import { useHistoryLoad } from './useHistoryLoad';
import { useRecord } from './useRecords';

/** Calls `onLoad` once if the record `id` is absent while history loads, and then enters the view. */
export function useLateRecord<C extends CollectionName>(
  collection: C,
  id: string | undefined,
  onLoad: (record: RecordTypes[C]) => void,
): void {
  const record = useRecord(collection, id);
  const { isComplete } = useHistoryLoad();
  const awaitedIdRef = useRef<string>(undefined);
  const handleLoad = useEffectEvent(onLoad);
  useEffect(() => {
    if (record && record.id === awaitedIdRef.current) handleLoad(record);
    awaitedIdRef.current = record || isComplete ? undefined : id;
  }, [id, isComplete, record]);
}
