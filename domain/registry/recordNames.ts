import type { BaseRecord, CollectionName, RecordReader } from '@/domain/records/types';

import { COLLECTIONS } from './collections';

export function getRecordName(
  reader: RecordReader,
  collection: CollectionName,
  record: BaseRecord,
): string | undefined {
  return COLLECTIONS[collection].getName?.(record as never, reader);
}

/** Returns the text by which a user recognises `record`, such as "Band saw (TL-7)", if it has a name. */
export function getRecordTitle(
  reader: RecordReader,
  collection: CollectionName,
  record: BaseRecord,
): string | undefined {
  const name = getRecordName(reader, collection, record);
  const number = COLLECTIONS[collection].getNumber?.(record as never);
  return name && number ? `${name} (${number})` : name;
}
