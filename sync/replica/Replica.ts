import type { SequenceState } from '@/domain/operations/protocol';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import type { Viewer } from '@/domain/records/visibility';

/** About 35 KB of tools: small enough that one change rewrites little, large enough for a short manifest. */
const MAX_PAGE_RECORD_COUNT = 40;

export interface ReplicaPage {
  collection: CollectionName;
  records: BaseRecord[];
  /** Identifies the stored copy of the page. Null when `records` changed since it was stored. */
  pageNumber: number | null;
}

export interface ReplicaPosition {
  /** The replica holds exactly the state after this commit. */
  sequence: SequenceState;
  /** Whose visibility the replica was loaded with. */
  viewer: Viewer;
  /** The phone's time when the server last confirmed the replica. */
  syncedAt: number;
}

interface CollectionPages {
  pagesByRecordId: Map<string, ReplicaPage>;
  /** Receives new records until it is full. */
  lastPage: ReplicaPage | null;
}

/** The server-confirmed records, grouped into the pages in which they are stored. */
export class Replica {
  readonly pages = new Set<ReplicaPage>();
  private readonly collections = new Map<CollectionName, CollectionPages>();

  constructor(public position: ReplicaPosition) {}

  get cursor(): number {
    return this.position.sequence.sequenceNumber;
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
    const page = currentPage ?? this.getPageWithRoom(collection);
    const index = currentPage ? page.records.findIndex(({ id }) => id === record.id) : page.records.length;
    page.pageNumber = null;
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
    collectionPages.lastPage = page;
    this.pages.add(page);
    return page;
  }

  /** Moves the second half of the records of `page` to a new page. */
  splitPage(page: ReplicaPage): void {
    this.addPage({
      collection: page.collection,
      records: page.records.splice(Math.ceil(page.records.length / 2)),
      pageNumber: null,
    });
  }

  private getPageWithRoom(collection: CollectionName): ReplicaPage {
    const { lastPage } = this.getCollection(collection);
    if (lastPage && lastPage.records.length < MAX_PAGE_RECORD_COUNT) return lastPage;
    return this.addPage({ collection, records: [], pageNumber: null });
  }

  private getCollection(collection: CollectionName): CollectionPages {
    let collectionPages = this.collections.get(collection);
    if (!collectionPages)
      this.collections.set(collection, (collectionPages = { pagesByRecordId: new Map(), lastPage: null }));
    return collectionPages;
  }
}
