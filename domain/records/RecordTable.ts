import type { BaseRecord } from './types';

const NO_RECORDS: readonly never[] = Object.freeze([]);

/** A set of records whose array form keeps its identity until the set changes. */
class RecordSet {
  readonly recordsById = new Map<string, BaseRecord>();
  private cachedArray: readonly BaseRecord[] | null = null;

  setRecord(id: string, record: BaseRecord | undefined): void {
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    this.cachedArray = null;
  }

  toArray(): readonly BaseRecord[] {
    return (this.cachedArray ??= Array.from(this.recordsById.values()));
  }
}

type FieldIndex = Map<unknown, RecordSet>;

function getFieldValue(record: BaseRecord | undefined, field: string): unknown {
  return record?.[field as keyof BaseRecord];
}

/** Indexes a string, or each element of an array of strings. */
function addToIndex(index: FieldIndex, value: unknown, record: BaseRecord): void {
  if (typeof value === 'string') {
    let matches = index.get(value);
    if (!matches) index.set(value, (matches = new RecordSet()));
    matches.setRecord(record.id, record);
  } else if (Array.isArray(value)) {
    for (const element of value) addToIndex(index, element, record);
  }
}

function removeFromIndex(index: FieldIndex, value: unknown, id: string): void {
  for (const element of Array.isArray(value) ? value : [value]) {
    const matches = index.get(element);
    matches?.setRecord(id, undefined);
    if (matches?.recordsById.size === 0) index.delete(element);
  }
}

/** One collection in memory. A field's index is built by its first query and then maintained per write. */
export class RecordTable {
  revision = 0;
  private readonly allRecords = new RecordSet();
  private readonly indexesByField = new Map<string, FieldIndex>();

  getRecord(id: string): BaseRecord | undefined {
    return this.allRecords.recordsById.get(id);
  }

  listRecords(): readonly BaseRecord[] {
    return this.allRecords.toArray();
  }

  queryRecords(field: string, value: string): readonly BaseRecord[] {
    return this.getIndex(field).get(value)?.toArray() ?? NO_RECORDS;
  }

  countRecords(field: string, value: string): number {
    return this.getIndex(field).get(value)?.recordsById.size ?? 0;
  }

  /** Stores `record` under `id`, or removes the entry when `record` is undefined. */
  setRecord(id: string, record: BaseRecord | undefined): void {
    if (this.indexesByField.size > 0) this.updateIndexes(id, record);
    this.allRecords.setRecord(id, record);
    this.revision += 1;
  }

  private updateIndexes(id: string, record: BaseRecord | undefined): void {
    const previous = this.getRecord(id);
    this.indexesByField.forEach((index, field) => {
      const previousValue = getFieldValue(previous, field);
      const value = getFieldValue(record, field);
      if (previousValue !== value) removeFromIndex(index, previousValue, id);
      if (record) addToIndex(index, value, record);
    });
  }

  private getIndex(field: string): FieldIndex {
    const existingIndex = this.indexesByField.get(field);
    if (existingIndex) return existingIndex;
    const index: FieldIndex = new Map();
    this.allRecords.recordsById.forEach((record) => addToIndex(index, getFieldValue(record, field), record));
    this.indexesByField.set(field, index);
    return index;
  }
}
