import { isStorableId } from '@/domain/records/recordIds';
import { RecordStore } from '@/domain/records/RecordStore';
import { formatRecordKey } from '@/domain/records/types';
import type { BaseRecord, CollectionName, QueryField, RecordKey, RecordReader } from '@/domain/records/types';
import { TTL_COLLECTIONS } from '@/domain/registry/documents';
import { isRootCollection } from '@/domain/registry/paths';

import { estimateValueBytes } from './commitSize';
import type { DatabaseWrite, RecordDatabase } from './RecordDatabase';

/** The memory of a loaded key or query value, apart from its records. */
const LOADED_ENTRY_BYTES = 200;

interface FieldQueries {
  collection: CollectionName;
  field: string;
  loadedValues: Set<string>;
  missingValues: Set<string>;
}

/** Other companies' commits, TTL policies and the demo's purge change documents without this company's sequence. */
function isGuardedBySequence(collection: CollectionName): boolean {
  return (
    !isRootCollection(collection) &&
    !TTL_COLLECTIONS.includes(collection) &&
    collection !== 'operationResults'
  );
}

/**
 * A synchronous reader over an asynchronous database. A read that is not cached returns nothing and is
 * recorded; the caller loads all recorded reads in bulk and evaluates again, until none is missing.
 */
export class RecordLoader implements RecordReader {
  private readonly records = new RecordStore();
  /** For each loaded key, whether a document (possibly a tombstone) exists. */
  private readonly existenceByKey = new Map<string, boolean>();
  private readonly missingKeys = new Map<string, RecordKey>();
  private readonly queriesByField = new Map<string, FieldQueries>();
  private readonly unguardedKeys: RecordKey[] = [];
  hasMissingReads = false;
  /** An estimate of the memory of everything that was ever loaded or written. */
  byteCount = 0;

  constructor(
    private readonly database: RecordDatabase,
    private readonly companyId: string,
  ) {}

  getRecord<C extends CollectionName>(collection: C, id: string | null | undefined) {
    // No record can have an ID that is not storable, and such an ID must not reach a document path.
    if (id && !this.existenceByKey.has(formatRecordKey(collection, id)) && isStorableId(id)) {
      this.missingKeys.set(formatRecordKey(collection, id), { collection, id });
      this.hasMissingReads = true;
    }
    return this.records.getRecord(collection, id);
  }

  queryRecords<C extends CollectionName>(collection: C, field: QueryField<C>, rawValue: string) {
    const value = rawValue.toWellFormed();
    const fieldKey = `${collection}.${field}`;
    const queries = this.queriesByField.get(fieldKey) ?? {
      collection,
      field,
      loadedValues: new Set(),
      missingValues: new Set(),
    };
    if (queries.loadedValues.has(value)) return this.records.queryRecords(collection, field, value);
    this.queriesByField.set(fieldKey, queries);
    queries.missingValues.add(value);
    this.hasMissingReads = true;
    return [];
  }

  hasDocument(collection: CollectionName, id: string): boolean {
    return this.existenceByKey.get(formatRecordKey(collection, id)) ?? false;
  }

  async loadMissingReads(): Promise<void> {
    await Promise.all([
      this.loadKeys(),
      ...Array.from(this.queriesByField.values(), (queries) => this.loadQueries(queries)),
    ]);
    this.hasMissingReads = false;
  }

  /** Prepares for the next commit: applies `writes`, and forgets what can change without a commit. */
  applyCommit(writes: readonly DatabaseWrite[]): void {
    for (const { collection, id } of this.unguardedKeys.splice(0)) {
      this.existenceByKey.delete(formatRecordKey(collection, id));
      this.records.writeRecord(collection, { id, isDeleted: true });
    }
    const queriedCollections = new Set<CollectionName>();
    for (const [fieldKey, { collection }] of this.queriesByField) {
      if (isGuardedBySequence(collection)) queriedCollections.add(collection);
      else this.queriesByField.delete(fieldKey);
    }
    for (const { collection, record } of writes) {
      if (
        queriedCollections.has(collection) ||
        this.existenceByKey.has(formatRecordKey(collection, record.id))
      )
        this.cacheRecord(collection, record.id, record);
    }
  }

  private async loadKeys(): Promise<void> {
    const keys = Array.from(this.missingKeys.values());
    if (keys.length === 0) return;
    const records = await this.database.readRecords(this.companyId, keys);
    keys.forEach(({ collection, id }, index) => this.cacheRecord(collection, id, records[index]));
    this.missingKeys.clear();
  }

  private async loadQueries({ collection, field, loadedValues, missingValues }: FieldQueries): Promise<void> {
    if (missingValues.size === 0) return;
    const records = await this.database.queryRecords(
      this.companyId,
      collection,
      field,
      Array.from(missingValues),
    );
    for (const record of records) this.cacheRecord(collection, record.id, record);
    for (const value of missingValues) loadedValues.add(value);
    this.byteCount += missingValues.size * LOADED_ENTRY_BYTES;
    missingValues.clear();
  }

  private cacheRecord(collection: CollectionName, id: string, record: BaseRecord | undefined): void {
    this.existenceByKey.set(formatRecordKey(collection, id), record !== undefined);
    this.byteCount += LOADED_ENTRY_BYTES + estimateValueBytes(record);
    if (!isGuardedBySequence(collection)) this.unguardedKeys.push({ collection, id });
    if (record) this.records.writeRecord(collection, record);
  }
}
