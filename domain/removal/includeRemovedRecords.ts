import type { RecordSource } from '@/domain/records/RecordStore';
import type { CollectionName, RecordTypes } from '@/domain/records/types';

import { toRemovedRecord } from './removeRecord';

/** Returns a source whose `getRecord` also finds removed records, which history still refers to. */
export function includeRemovedRecords(source: RecordSource): RecordSource {
  function getRemovedRecord<C extends CollectionName>(collection: C, id: string | null | undefined) {
    const entry = source.getRecord('removedRecords', id);
    return entry?.collection === collection
      ? (toRemovedRecord(entry.collection, entry) as RecordTypes[C])
      : undefined;
  }
  return {
    getRecord: (collection, id) => source.getRecord(collection, id) ?? getRemovedRecord(collection, id),
    queryRecords: source.queryRecords.bind(source),
    listRecords: source.listRecords.bind(source),
    countRecords: source.countRecords.bind(source),
  };
}
