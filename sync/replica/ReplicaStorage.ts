import type { Session } from '@/domain/operations/protocol';
import { getReplicaExpiresAt, isHistoryCollection } from '@/domain/records/retention';
import type { KeyValueStore } from '@/sync/ports';

import { Replica, type ReplicaPage, type ReplicaPosition } from './Replica';

export const REPLICA_FORMAT_VERSION = 1;
/** Characters. At three UTF-8 bytes each, a page stays below 500 KB. */
const MAX_PAGE_LENGTH = 160_000;

interface Manifest extends ReplicaPosition {
  formatVersion: number;
  pageNumbers: number[];
  nextPageNumber: number;
}

function parsePage(json: string | null, pageNumber: number, serverTime: number): ReplicaPage {
  const { collection, records } = JSON.parse(json ?? '') as ReplicaPage;
  if (!isHistoryCollection(collection)) return { collection, records, pageNumber };
  const retainedRecords = records.filter((record) => getReplicaExpiresAt(collection, record) > serverTime);
  return {
    collection,
    records: retainedRecords,
    pageNumber: retainedRecords.length === records.length ? pageNumber : null,
  };
}

/**
 * Stores a replica as immutable pages and a manifest that lists them. A changed page goes to a new key, so the
 * single write of the manifest moves from one consistent state to the next. Calls must not overlap.
 */
export class ReplicaStorage {
  /** The cursor of the stored replica, or null when none is stored. */
  storedCursor: number | null = null;
  private nextPageNumber = 1;
  /** Every page key that may exist, whether or not the manifest lists it. */
  private pageKeys = new Set<string>();
  private readonly manifestKey: string;
  private readonly pageKeyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    session: Session,
  ) {
    const keyPrefix = `replica/${session.companyId}/${session.userId}/`;
    this.manifestKey = `${keyPrefix}manifest`;
    this.pageKeyPrefix = `${keyPrefix}page/`;
  }

  /** Returns null when no intact replica of this format version is stored; the server then rebuilds it. */
  async loadReplica(): Promise<Replica | null> {
    this.pageKeys = new Set(await this.store.listKeys(this.pageKeyPrefix));
    try {
      return await this.readReplica();
    } catch {
      await this.deleteReplica();
      return null;
    }
  }

  /**
   * Stores `replica` as it is at the time of the call. `beforeWrite` runs after that snapshot is taken, and
   * nothing is written if it fails.
   */
  async saveReplica(replica: Replica, beforeWrite: () => Promise<void>): Promise<void> {
    const changedPages = this.serializeChangedPages(replica);
    const pageNumbers = Array.from(replica.pages, (page) => page.pageNumber).filter(
      (pageNumber) => pageNumber !== null,
    );
    const manifest: Manifest = {
      ...replica.position,
      formatVersion: REPLICA_FORMAT_VERSION,
      pageNumbers,
      nextPageNumber: this.nextPageNumber,
    };
    try {
      await beforeWrite();
      if (changedPages.length > 0)
        await this.store.setValues(changedPages.map(({ key, json }) => [key, json]));
      await this.store.setValues([[this.manifestKey, JSON.stringify(manifest)]]);
    } catch (error) {
      for (const { page } of changedPages) page.pageNumber = null;
      await this.deletePages(changedPages.map(({ key }) => key));
      throw error;
    }
    this.storedCursor = manifest.sequence.sequenceNumber;
    await this.deleteUnlistedPages(pageNumbers);
  }

  async deleteReplica(): Promise<void> {
    await this.store.deleteValues([this.manifestKey]);
    this.storedCursor = null;
    await this.deleteUnlistedPages([]);
  }

  private async readReplica(): Promise<Replica> {
    const [manifestJson] = await this.store.getValues([this.manifestKey]);
    const { formatVersion, pageNumbers, nextPageNumber, ...position } = JSON.parse(
      manifestJson ?? '',
    ) as Manifest;
    if (formatVersion !== REPLICA_FORMAT_VERSION) {
      throw new Error(`Expected replica formatVersion ${REPLICA_FORMAT_VERSION}, found ${formatVersion}`);
    }
    const values = await this.store.getValues(
      pageNumbers.map((pageNumber) => this.pageKeyPrefix + pageNumber),
    );
    const replica = new Replica(position);
    pageNumbers.forEach((pageNumber, index) =>
      replica.addPage(parsePage(values[index] ?? null, pageNumber, position.sequence.committedAt)),
    );
    this.nextPageNumber = nextPageNumber;
    this.storedCursor = replica.cursor;
    await this.deleteUnlistedPages(pageNumbers);
    return replica;
  }

  private serializeChangedPages(replica: Replica) {
    const changedPages: { page: ReplicaPage; key: string; json: string }[] = [];
    // A split adds a page to the set, and this loop then visits it too.
    for (const page of replica.pages) {
      if (page.pageNumber !== null || page.records.length === 0) continue;
      const content = { collection: page.collection, records: page.records };
      let json = JSON.stringify(content);
      while (json.length > MAX_PAGE_LENGTH && page.records.length > 1) {
        replica.splitPage(page);
        json = JSON.stringify(content);
      }
      page.pageNumber = this.nextPageNumber++;
      const key = this.pageKeyPrefix + page.pageNumber;
      this.pageKeys.add(key);
      changedPages.push({ page, key, json });
    }
    return changedPages;
  }

  private async deleteUnlistedPages(pageNumbers: number[]): Promise<void> {
    const listedKeys = new Set(pageNumbers.map((pageNumber) => this.pageKeyPrefix + pageNumber));
    await this.deletePages(Array.from(this.pageKeys).filter((key) => !listedKeys.has(key)));
  }

  private async deletePages(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.store.deleteValues(keys);
    for (const key of keys) this.pageKeys.delete(key);
  }
}
