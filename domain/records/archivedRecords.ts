import type { CollectionName, RecordReader, RecordTypes } from './types';

/** Returns a current record, or a removed one as it last was. For history, which must still name it. */
export function getHistoricalRecord<C extends CollectionName>(
  reader: RecordReader,
  collection: C,
  id: string | null | undefined,
): RecordTypes[C] | undefined {
  const record = reader.getRecord(collection, id);
  if (record) return record;
  const entry = reader.getRecord('archivedRecords', id);
  return entry?.collection === collection ? (entry.record as unknown as RecordTypes[C]) : undefined;
}

/** Returns a reader whose `getRecord` is `getHistoricalRecord`. */
export function toHistoryReader(reader: RecordReader): RecordReader {
  return {
    getRecord: (collection, id) => getHistoricalRecord(reader, collection, id),
    queryRecords: reader.queryRecords.bind(reader),
  };
}
