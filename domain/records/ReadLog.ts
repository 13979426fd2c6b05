import type { CollectionName, QueryField, RecordReader } from './types';

/** Records the reads of a handler. A handler is pure, so its effect holds for as long as those reads do. */
export class ReadLog {
  private readonly checks: ((reader: RecordReader) => boolean)[] = [];

  wrapReader(source: RecordReader): RecordReader {
    return {
      getRecord: (collection, id) => this.logRecord(collection, id, source.getRecord(collection, id)),
      queryRecords: (collection, field, value) =>
        this.logQuery(collection, field, value, source.queryRecords(collection, field, value)),
    };
  }

  /** Returns whether `reader` answers every logged read with the same objects. */
  matchesReader(reader: RecordReader): boolean {
    return this.checks.every((checkRead) => checkRead(reader));
  }

  private logRecord<Value>(collection: CollectionName, id: string | null | undefined, record: Value): Value {
    this.checks.push((reader) => reader.getRecord(collection, id) === record);
    return record;
  }

  private logQuery<C extends CollectionName, Value>(
    collection: C,
    field: QueryField<C>,
    value: string,
    records: readonly Value[],
  ): readonly Value[] {
    this.checks.push((reader) => {
      const currentRecords = new Set<unknown>(reader.queryRecords(collection, field, value));
      return currentRecords.size === records.length && records.every((record) => currentRecords.has(record));
    });
    return records;
  }
}
