import type { IndexClass, IndexedSource, RecordChange, RecordIndex } from '@/domain/records/RecordIndex';
import { RecordStore } from '@/domain/records/RecordStore';
import type { CollectionName, QueryField } from '@/domain/records/types';

import { SelectorReads } from './SelectorReads';

/**
 * Records and their indexes. It logs every read that happens while a selector runs, so a selector also depends
 * on what it reads through a closure. Indexes read `store`, which logs nothing.
 */
export class TrackedSource implements IndexedSource {
  protected readonly store = new RecordStore();
  /** Set while a selector runs. */
  protected activeReads: SelectorReads | null = null;
  private readonly indexEntries = new Map<IndexClass, { index: RecordIndex; revision: number }>();

  getRecord<C extends CollectionName>(collection: C, id: string | null | undefined) {
    if (id) this.activeReads?.logCollectionRead(collection, id, (store) => store.getRecord(collection, id));
    return this.store.getRecord(collection, id);
  }

  // The other read keys contain a slash, which no record ID does.
  queryRecords<C extends CollectionName>(collection: C, field: QueryField<C>, value: string) {
    this.activeReads?.logCollectionRead(collection, `query/${field}/${value}`, (store) =>
      store.queryRecords(collection, field, value),
    );
    return this.store.queryRecords(collection, field, value);
  }

  countRecords<C extends CollectionName>(collection: C, field: QueryField<C>, value: string): number {
    this.activeReads?.logCollectionRead(collection, `count/${field}/${value}`, (store) =>
      store.countRecords(collection, field, value),
    );
    return this.store.countRecords(collection, field, value);
  }

  listRecords<C extends CollectionName>(collection: C) {
    this.activeReads?.logCollectionRead(collection, 'list/', (store) => store.getRevision(collection));
    return this.store.listRecords(collection);
  }

  getIndex<Index extends RecordIndex>(indexClass: IndexClass<Index>): Index {
    const entry = this.indexEntries.get(indexClass) ?? this.createIndexEntry(indexClass);
    this.activeReads?.logStateRead(() => entry.revision);
    return entry.index as Index;
  }

  trackSelector<Value>(selectValue: (source: this) => Value): () => Value {
    let lastRun: { value: Value; reads: SelectorReads } | undefined;
    return () => {
      if (!lastRun?.reads.isValid()) lastRun = this.runSelector(selectValue);
      return lastRun.value;
    };
  }

  /** `store` must already hold all of `changes`. */
  protected updateIndexes(changes: readonly RecordChange[]): void {
    this.indexEntries.forEach((entry) => {
      for (const change of changes) if (entry.index.applyChange(change)) entry.revision += 1;
    });
  }

  private createIndexEntry(indexClass: IndexClass) {
    const entry = { index: new indexClass(this.store), revision: 0 };
    this.indexEntries.set(indexClass, entry);
    return entry;
  }

  private runSelector<Value>(selectValue: (source: this) => Value) {
    const reads = new SelectorReads(this.store);
    this.activeReads = reads;
    try {
      return { value: selectValue(this), reads };
    } finally {
      this.activeReads = null;
    }
  }
}
