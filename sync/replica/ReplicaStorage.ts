import { chunk } from 'es-toolkit';

import type { Session } from '@/domain/operations/protocol';
import type { CollectionName } from '@/domain/records/types';
import { fillFieldDefaults } from '@/domain/registry/documents';
import { getReplicaExpiresAt, isHistoryCollection } from '@/domain/registry/retention';
import { listReplicaCollections } from '@/domain/registry/visibility';
import type { KeyValueStore } from '@/sync/ports';

import { parseManifest, REPLICA_FORMAT_VERSION, type Manifest } from './manifest';
import { Replica, type ReplicaPage, type ReplicaPosition } from './Replica';

/** Characters. At three UTF-8 bytes each, a stored page stays below 500 KB. */
const MAX_PAGE_LENGTH = 160_000;
/** Bounds the memory of a save, and the time for which its serialisation blocks the interface. */
const MAX_PAGES_PER_WRITE = 20;

/** Returns no value for an empty page, and several for a page of large records. */
function serializePage({ collection, records }: ReplicaPage): string[] {
  if (records.length === 0) return [];
  const json = JSON.stringify({ collection, records });
  if (json.length <= MAX_PAGE_LENGTH || records.length === 1) return [json];
  return chunk(records, Math.ceil(records.length / 2)).flatMap((half) =>
    serializePage({ collection, records: half }),
  );
}

/** Lists the records of a stored page, without the history that has expired by the server's clock. */
function listCurrentRecords(
  { position }: Replica,
  { collection, records }: ReplicaPage,
): ReplicaPage['records'] {
  fillFieldDefaults(collection, records);
  if (!isHistoryCollection(collection)) return records;
  return records.filter((record) => getReplicaExpiresAt(collection, record) > position.sequence.committedAt);
}

/** Adds a stored page to `replica`. Another release may have stored one that is not in `collections`. */
function addStoredPage(replica: Replica, json: string, collections: CollectionName[]): ReplicaPage {
  const page = JSON.parse(json) as ReplicaPage;
  const storedCount = page.records.length;
  page.records = collections.includes(page.collection) ? listCurrentRecords(replica, page) : [];
  if (page.records.length < storedCount) replica.changedPages.add(page);
  return replica.addPage(page);
}

/**
 * Stores a replica as immutable pages and a manifest that lists them. A changed page goes to a new key, so the
 * single write of the manifest moves from one consistent state to the next. Calls must not overlap.
 */
export class ReplicaStorage {
  /** The lowest cursor that a restart can find, or null when no replica is stored. */
  storedCursor: number | null = null;
  private storedReplica: Replica | null = null;
  private nextPageNumber = 1;
  private listedPageNumbers: number[] = [];
  private readonly pageNumbersByPage = new Map<ReplicaPage, number[]>();
  /** Keys of pages that may exist although the manifest does not list them. */
  private unlistedKeys = new Set<string>();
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

  /** Returns null when no intact replica of a known format version can be read. The server then rebuilds it. */
  async loadReplica(): Promise<Replica | null> {
    this.unlistedKeys = new Set(await this.store.listKeys(this.pageKeyPrefix));
    // Nothing is deleted here: after a transient read error, the next start can still work offline.
    return this.readReplica().catch(() => null);
  }

  /** Stores a snapshot of `replica`. `beforeWrite` runs after the snapshot, and nothing is written if it fails. */
  async saveReplica(replica: Replica, beforeWrite: () => Promise<void>): Promise<void> {
    const isStored = replica === this.storedReplica;
    if (!isStored) await this.deleteReplica();
    const { position, changedPages } = replica;
    const snapshots = Array.from(isStored ? changedPages : replica.pages, (page) => ({
      page,
      collection: page.collection,
      records: page.records.slice(),
    }));
    changedPages.clear();
    try {
      await beforeWrite();
      await this.writeManifest(position, await this.writePages(snapshots));
    } catch (error) {
      for (const { page } of snapshots) changedPages.add(page);
      // Pages without any manifest would only take up the last free space.
      if (!isStored) await this.deleteReplica();
      throw error;
    }
    this.storedReplica = replica;
    await this.deletePages(Array.from(this.unlistedKeys));
  }

  async deleteReplica(): Promise<void> {
    this.storedReplica = null;
    // One call: AsyncStorage on iOS rewrites its index after each, which on a full disk needs the pages' space.
    // The order does not matter, because a manifest without one of its pages counts as no replica.
    await this.store.deleteValues([
      this.manifestKey,
      ...this.listedPageNumbers.map(this.getPageKey),
      ...this.unlistedKeys,
    ]);
    this.storedCursor = null;
    this.listedPageNumbers = [];
    this.pageNumbersByPage.clear();
    this.unlistedKeys.clear();
  }

  private readonly getPageKey = (pageNumber: number): string => this.pageKeyPrefix + pageNumber;

  private async readReplica(): Promise<Replica> {
    const [manifestJson] = await this.store.getValues([this.manifestKey]);
    const { pageNumbers, nextPageNumber, ...position } = parseManifest(manifestJson ?? '');
    const collections = listReplicaCollections(position.viewer);
    const keys = pageNumbers.map(this.getPageKey);
    const values = await this.store.getValues(keys);
    const replica = new Replica(position);
    pageNumbers.forEach((pageNumber, index) =>
      this.pageNumbersByPage.set(addStoredPage(replica, values[index] ?? '', collections), [pageNumber]),
    );
    if (!replica.getRecord('users', position.viewer.id)) throw new Error('The replica lacks its own user');
    this.storedCursor = replica.cursor;
    this.storedReplica = replica;
    this.nextPageNumber = nextPageNumber;
    this.listedPageNumbers = pageNumbers;
    for (const key of keys) this.unlistedKeys.delete(key);
    return replica;
  }

  /** Returns the new page numbers of each page. After a failure it frees the space that it took. */
  private async writePages(
    snapshots: (ReplicaPage & { page: ReplicaPage })[],
  ): Promise<Map<ReplicaPage, number[]>> {
    const pageNumbersByPage = new Map<ReplicaPage, number[]>();
    try {
      for (const snapshotChunk of chunk(snapshots, MAX_PAGES_PER_WRITE)) {
        const entries: [string, string][] = [];
        for (const snapshot of snapshotChunk) {
          const pageNumbers = serializePage(snapshot).map((json) => {
            entries.push([this.getPageKey(this.nextPageNumber), json]);
            return this.nextPageNumber++;
          });
          pageNumbersByPage.set(snapshot.page, pageNumbers);
        }
        for (const [key] of entries) this.unlistedKeys.add(key);
        await this.store.setValues(entries);
      }
    } catch (error) {
      await this.deletePages(Array.from(pageNumbersByPage.values()).flat().map(this.getPageKey));
      throw error;
    }
    return pageNumbersByPage;
  }

  /** A failed write can still reach the disk on iOS, so it leaves the pages of both manifests in place. */
  private async writeManifest(
    position: ReplicaPosition,
    writtenPages: Map<ReplicaPage, number[]>,
  ): Promise<void> {
    const addedNumbers = Array.from(writtenPages.values()).flat();
    const replacedNumbers = new Set(
      Array.from(writtenPages.keys()).flatMap((page) => this.pageNumbersByPage.get(page) ?? []),
    );
    const manifest: Manifest = {
      ...position,
      formatVersion: REPLICA_FORMAT_VERSION,
      pageNumbers: this.listedPageNumbers
        .filter((pageNumber) => !replacedNumbers.has(pageNumber))
        .concat(addedNumbers),
      nextPageNumber: this.nextPageNumber,
    };
    this.storedCursor ??= position.sequence.sequenceNumber;
    await this.store.setValues([[this.manifestKey, JSON.stringify(manifest)]]);
    this.storedCursor = position.sequence.sequenceNumber;
    this.listedPageNumbers = manifest.pageNumbers;
    writtenPages.forEach((pageNumbers, page) => this.pageNumbersByPage.set(page, pageNumbers));
    for (const pageNumber of addedNumbers) this.unlistedKeys.delete(this.getPageKey(pageNumber));
    for (const pageNumber of replacedNumbers) this.unlistedKeys.add(this.getPageKey(pageNumber));
  }

  private async deletePages(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.store.deleteValues(keys);
    for (const key of keys) this.unlistedKeys.delete(key);
  }
}
