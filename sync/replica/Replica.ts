import type { SequenceState } from '@/domain/operations/protocol';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import type { Viewer } from '@/domain/records/visibility';
import { listOutdatedCollections, type ReplicaFingerprint } from '@/domain/registry/replicaFingerprint';

/** About 35 KB of tools: small enough that one change rewrites little, large enough for a short manifest. */
const MAX_PAGE_RECORD_COUNT = 40;

export interface ReplicaPage {
  collection: CollectionName;
  records: BaseRecord[];
}

export interface ReplicaPosition {
  /** The replica holds exactly the state after this commit. */
  sequence: SequenceState;
  /** Whose visibility the replica was loaded with. */
  viewer: Viewer;
  fingerprint: ReplicaFingerprint;
  /** The phone's time when the server last confirmed the replica. */
  syncedAt: number;
}

interface CollectionPages {
  pagesByRecordId: Map<string, ReplicaPage>;
  /** Receives new records until it is full. */
  openPage: ReplicaPage | null;
}

/** The server-confirmed records, grouped into the pages in which they are stored. */
export class Replica {
  readonly pages: ReplicaPage[] = [];
  /** The pages that differ from their stored copy. `ReplicaStorage` empties the set. */
  readonly changedPages = new Set<ReplicaPage>();
  private readonly collections = new Map<CollectionName, CollectionPages>();

  constructor(public position: ReplicaPosition) {}

  get cursor(): number {
    return this.position.sequence.sequenceNumber;
  }

  get outdatedCollections(): CollectionName[] {
    return listOutdatedCollections(this.position.viewer, this.position.fingerprint);
  }

  getRecord(collection: CollectionName, id: string): BaseRecord | undefined {
    return this.getCollection(collection)
      .pagesByRecordId.get(id)
      ?.records.find((record) => record.id === id);
  }

  /** Stores `record`. A tombstone removes the record that has its ID. */
  writeRecord(collection: CollectionName, record: BaseRecord): void {
    const { pagesByRecordId } = this.getCollection(collection);
    const currentPage = pagesByRecordId.get(record.id);
    if (!currentPage && record.isDeleted) return;
    const page = currentPage ?? this.getOpenPage(collection);
    const index = currentPage ? page.records.findIndex(({ id }) => id === record.id) : page.records.length;
    this.changedPages.add(page);
    if (record.isDeleted) {
      page.records.splice(index, 1);
      pagesByRecordId.delete(record.id);
    } else {
      page.records[index] = record;
      pagesByRecordId.set(record.id, page);
    }
  }

  addPage(page: ReplicaPage): ReplicaPage {
    const collectionPages = this.getCollection(page.collection);
    const { pagesByRecordId } = collectionPages;
    page.records.forEach((record) => pagesByRecordId.set(record.id, page));
    if (page.records.length < MAX_PAGE_RECORD_COUNT) collectionPages.openPage = page;
    this.pages.push(page);
    return page;
  }

  private getOpenPage(collection: CollectionName): ReplicaPage {
    const { openPage } = this.getCollection(collection);
    if (openPage && openPage.records.length < MAX_PAGE_RECORD_COUNT) return openPage;
    return this.addPage({ collection, records: [] });
  }

  private getCollection(collection: CollectionName): CollectionPages {
    let collectionPages = this.collections.get(collection);
    if (!collectionPages)
      this.collections.set(collection, (collectionPages = { pagesByRecordId: new Map(), openPage: null }));
    return collectionPages;
  }
}
