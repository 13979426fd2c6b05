import type { RecordSource } from './RecordStore';
import type { BaseRecord, CollectionName, RecordKey, RecordTypes } from './types';

/** `previous` is undefined for a new record, and `current` for a removed one. */
export type RecordChange<C extends CollectionName = CollectionName> = {
  [Name in C]: {
    collection: Name;
    id: string;
    previous: RecordTypes[Name] | undefined;
    current: RecordTypes[Name] | undefined;
  };
}[C];

export type IndexClass<Index extends RecordIndex = RecordIndex> = new (source: RecordSource) => Index;

export interface IndexedSource extends RecordSource {
  /** Returns the source's one instance of `indexClass`, which is created on first use and gets every change. */
  getIndex<Index extends RecordIndex>(indexClass: IndexClass<Index>): Index;
}

/** Derived data that is too costly to compute again after each change. A query calls `completeBuild` first. */
export abstract class RecordIndex {
  /** The records that the first build has not reached. No entry is empty. */
  private readonly buildQueue: { collection: CollectionName; records: BaseRecord[] }[];

  /** The first build passes each record of `collections` to `indexRecord`. */
  protected constructor(
    protected readonly source: RecordSource,
    collections: readonly CollectionName[],
  ) {
    this.buildQueue = collections
      .map((collection) => ({ collection, records: source.listRecords(collection).slice() }))
      .filter(({ records }) => records.length > 0);
  }

  get isBuilt(): boolean {
    return this.buildQueue.length === 0;
  }

  /** Advances the first build by up to `maxRecordCount` records, so that a screen can yield between slices. */
  buildSlice(maxRecordCount: number): void {
    const [entry] = this.buildQueue;
    if (!entry) return;
    const { collection, records } = entry;
    for (const { id } of records.splice(0, maxRecordCount)) this.indexRecord?.({ collection, id });
    if (records.length === 0) this.buildQueue.shift();
  }

  completeBuild(): void {
    while (!this.isBuilt) this.buildSlice(Infinity);
  }

  /**
   * Applies a change of any collection, which `source` already holds, also during the first build. Returns
   * whether a query can now have another result.
   */
  abstract applyChange(change: RecordChange): boolean;

  /** The record may have been changed or removed since the build began. */
  protected indexRecord?(key: RecordKey): void;
}
