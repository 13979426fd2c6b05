import { RecordTable } from './RecordTable';
import type { BaseRecord, CollectionName, QueryField, RecordReader, RecordTypes } from './types';

/** A reader that holds whole collections. Returned arrays keep their identity until their content changes. */
export interface RecordSource extends RecordReader {
  listRecords<C extends CollectionName>(collection: C): readonly RecordTypes[C][];
  countRecords<C extends CollectionName>(collection: C, field: QueryField<C>, value: string): number;
}

/** Indexed in-memory records of one company. */
export class RecordStore implements RecordSource {
  private readonly tables = new Map<CollectionName, RecordTable>();

  getRecord<C extends CollectionName>(collection: C, id: string | null | undefined) {
    return id ? (this.getTable(collection).getRecord(id) as RecordTypes[C] | undefined) : undefined;
  }

  queryRecords<C extends CollectionName>(collection: C, field: QueryField<C>, value: string) {
    return this.getTable(collection).queryRecords(field, value) as readonly RecordTypes[C][];
  }

  listRecords<C extends CollectionName>(collection: C) {
    return this.getTable(collection).listRecords() as readonly RecordTypes[C][];
  }

  countRecords<C extends CollectionName>(collection: C, field: QueryField<C>, value: string): number {
    return this.getTable(collection).countRecords(field, value);
  }

  /** Returns a number that increases with every write to `collection`. */
  getRevision(collection: CollectionName): number {
    return this.getTable(collection).revision;
  }

  /** Stores `records`, of which none is a tombstone. */
  loadRecords(collection: CollectionName, records: readonly BaseRecord[]): void {
    const table = this.getTable(collection);
    records.forEach((record) => table.setRecord(record.id, record));
  }

  /** Stores `record`. A tombstone removes the record that has its ID. */
  writeRecord(collection: CollectionName, record: BaseRecord): void {
    this.getTable(collection).setRecord(record.id, record.isDeleted ? undefined : record);
  }

  private getTable(collection: CollectionName): RecordTable {
    let table = this.tables.get(collection);
    if (!table) this.tables.set(collection, (table = new RecordTable()));
    return table;
  }
}
