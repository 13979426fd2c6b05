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

/** Returns the ID of the tool that `toolId` has become through merges, which is `toolId` itself for any other. */
export function getSurvivorId(reader: RecordReader, toolId: string): string {
  const survivorId =
    !reader.getRecord('tools', toolId) && reader.getRecord('archivedRecords', toolId)?.survivorId;
  return survivorId ? getSurvivorId(reader, survivorId) : toolId;
}

/** Lists `toolId` and the IDs of all tools that have become part of it. */
export function listMergedToolIds(reader: RecordReader, toolId: string): string[] {
  const entries = reader.queryRecords('archivedRecords', 'survivorId', toolId);
  return [toolId, ...entries.flatMap(({ id }) => listMergedToolIds(reader, id))];
}
