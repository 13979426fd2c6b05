import type { CollectionName, QueryField, RecordReader } from '@/domain/records/types';

type ReadCheck = (reader: RecordReader) => boolean;

/** Returns a reader that appends, for each read, a check of whether another reader gives the same answer. */
function trackReads(reader: RecordReader, readChecks: ReadCheck[]): RecordReader {
  return {
    getRecord(collection, id) {
      const record = reader.getRecord(collection, id);
      readChecks.push((otherReader) => otherReader.getRecord(collection, id) === record);
      return record;
    },
    queryRecords<C extends CollectionName>(collection: C, field: QueryField<C>, value: string) {
      const records = reader.queryRecords(collection, field, value);
      readChecks.push((otherReader) => {
        const otherRecords = otherReader.queryRecords(collection, field, value);
        return (
          otherRecords.length === records.length &&
          records.every((record, index) => record === otherRecords[index])
        );
      });
      return records;
    },
  };
}

/** Caches pure computations between the evaluations of a plan, for as long as each reads the same records. */
export class ReadMemo<Key, Value> {
  private readonly entries = new Map<Key, { value: Value; readChecks: ReadCheck[] }>();

  getValue(key: Key, reader: RecordReader, computeValue: (reader: RecordReader) => Value): Value {
    const entry = this.entries.get(key);
    if (entry?.readChecks.every((isUnchanged) => isUnchanged(reader))) return entry.value;
    const readChecks: ReadCheck[] = [];
    const value = computeValue(trackReads(reader, readChecks));
    this.entries.set(key, { value, readChecks });
    return value;
  }
}
