import type { BaseRecord, CollectionName, RecordReader } from '@/domain/records/types';

import { COLLECTIONS } from './collections';

/** Returns the text by which a user recognises `record`, if it has any. */
export function getRecordName(
  reader: RecordReader,
  collection: CollectionName,
  record: BaseRecord,
): string | undefined {
  return COLLECTIONS[collection].getName?.(record as never, reader);
}
