import { ReadLog } from '@/domain/records/ReadLog';
import type { RecordStore } from '@/domain/records/RecordStore';
import type { CollectionName } from '@/domain/records/types';

interface CollectionReads {
  collection: CollectionName;
  /** The last revision of the collection at which `readLog` was valid. */
  revision: number;
  readKeys: Set<string>;
  readLog: ReadLog<RecordStore>;
}

/** The distinct reads of one run of a selector. Validation skips the collections that have not changed. */
export class SelectorReads {
  private readonly collectionReads: CollectionReads[] = [];
  private readonly stateReadLog = new ReadLog();

  constructor(private readonly store: RecordStore) {}

  /** Logs a read of `collection`, once per `readKey`. */
  logCollectionRead(
    collection: CollectionName,
    readKey: string,
    readValue: (store: RecordStore) => unknown,
  ): void {
    const { readKeys, readLog } = this.getCollectionReads(collection);
    if (readKeys.has(readKey)) return;
    readKeys.add(readKey);
    readLog.logRead(this.store, readValue);
  }

  /** Logs a read of state that can change without a change of a collection. */
  logStateRead(readValue: () => unknown): void {
    this.stateReadLog.logRead(this.store, readValue);
  }

  isValid(): boolean {
    for (const reads of this.collectionReads) {
      const revision = this.store.getRevision(reads.collection);
      if (revision !== reads.revision && !reads.readLog.matchesReader(this.store)) return false;
      reads.revision = revision;
    }
    return this.stateReadLog.matchesReader(this.store);
  }

  private getCollectionReads(collection: CollectionName): CollectionReads {
    let reads = this.collectionReads.find((candidate) => candidate.collection === collection);
    if (!reads) {
      const revision = this.store.getRevision(collection);
      reads = { collection, revision, readKeys: new Set(), readLog: new ReadLog() };
      this.collectionReads.push(reads);
    }
    return reads;
  }
}
