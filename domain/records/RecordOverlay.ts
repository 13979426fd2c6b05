import { RecordStore } from './RecordStore';
import { formatRecordKey } from './types';
import type { BaseRecord, CollectionName, QueryField, RecordReader, RecordWrite } from './types';

/** Uncommitted writes on top of a base reader, which it never modifies. */
export class RecordOverlay implements RecordReader {
  private readonly writtenRecords = new RecordStore();
  private readonly writesByKey = new Map<string, RecordWrite>();

  constructor(private readonly base: RecordReader) {}

  getRecord<C extends CollectionName>(collection: C, id: string | null | undefined) {
    const isWritten = !!id && this.writesByKey.has(formatRecordKey(collection, id));
    return (isWritten ? this.writtenRecords : this.base).getRecord(collection, id);
  }

  /** Results are sorted by ID, so that the phone and the server iterate in the same order. */
  queryRecords<C extends CollectionName>(collection: C, field: QueryField<C>, value: string) {
    return this.base
      .queryRecords(collection, field, value)
      .filter((record) => !this.writesByKey.has(formatRecordKey(collection, record.id)))
      .concat(this.writtenRecords.queryRecords(collection, field, value))
      .sort((left, right) => (left.id < right.id ? -1 : 1));
  }

  writeRecord(collection: CollectionName, record: BaseRecord): void {
    this.writesByKey.set(formatRecordKey(collection, record.id), { collection, record });
    this.writtenRecords.writeRecord(collection, record);
  }

  /** Returns a function that undoes every later write of the record. */
  protected createWriteRollback(collection: CollectionName, id: string): () => void {
    const key = formatRecordKey(collection, id);
    const write = this.writesByKey.get(key);
    return () => {
      if (write) this.writesByKey.set(key, write);
      else this.writesByKey.delete(key);
      this.writtenRecords.writeRecord(collection, write?.record ?? { id, isDeleted: true });
    };
  }

  listWrites(): RecordWrite[] {
    return Array.from(this.writesByKey.values());
  }
}
