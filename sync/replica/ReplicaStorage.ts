import { chunk, partition } from 'es-toolkit';

import type { Session } from '@/domain/operations/protocol';
import type { RecordWrite } from '@/domain/records/types';
import { isDeferredToken, listLoadTokens } from '@/domain/registry/replicaPages';
import { listReplicaCollections } from '@/domain/registry/visibility';
import type { KeyValueStore } from '@/sync/ports';

import { getManifestKey, getReplicaKeyPrefix, parseManifest, serializeManifest } from './manifest';
import { openStoredPage } from './openStoredPage';
import { appendTokens } from './pageCursor';
import { PageTable } from './PageTable';
import { Replica, type ReplicaPosition } from './Replica';
import {
  createStoredPage,
  serializePage,
  type PageDraft,
  type PageEntry,
  type StoredPage,
} from './storedPage';

/** Bounds the memory of one storage call, and the time for which its JSON blocks the interface. */
const MAX_PAGES_PER_CALL = 20;

/**
 * Stores a replica as immutable pages and a manifest that lists them. A changed record goes to a new page, so the
 * single write of the manifest moves from one consistent state to the next. Calls must not overlap.
 */
export class ReplicaStorage {
  /** The lowest cursor that a restart can find, or null when no replica is stored. */
  storedCursor: number | null = null;
  private table: PageTable | null = null;
  private unreadEntries: PageEntry[] = [];
  private nextPageNumber = 1;
  private listedPageNumbers: number[] = [];
  /** Keys of pages that may exist although the manifest does not list them. */
  private unlistedKeys = new Set<string>();
  private readonly manifestKey: string;
  private readonly pageKeyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    session: Session,
  ) {
    this.manifestKey = getManifestKey(session);
    this.pageKeyPrefix = `${getReplicaKeyPrefix(session)}page/`;
  }

  /**
   * Reads all but the deferred pages. Returns null when no intact replica of a known format version can be read.
   * The server then rebuilds it.
   */
  async loadReplica(): Promise<Replica | null> {
    this.unlistedKeys = new Set(await this.store.listKeys(this.pageKeyPrefix));
    // Nothing is deleted here: after a transient read error, the next start can still work offline.
    return this.readReplica().catch(() => null);
  }

  /**
   * Adds the remaining pages to the loaded replica, and reports their records in portions. It must precede the
   * first save. If a page is unreadable, the backfill loads the deferred records again.
   */
  async loadDeferredPages(onRecords: (writes: RecordWrite[]) => void): Promise<void> {
    const { table } = this;
    if (!table) return;
    const { replica } = table;
    let isIntact = true;
    for (const entries of chunk(this.unreadEntries.splice(0), MAX_PAGES_PER_CALL)) {
      const values = await this.readPageValues(entries).catch(() => []);
      const writes: RecordWrite[] = [];
      entries.forEach((entry, index) => {
        try {
          const { collection, records } = openStoredPage(table, entry, values[index] ?? '');
          records.forEach(
            (record) => replica.getRecord(collection, record.id) && writes.push({ collection, record }),
          );
        } catch {
          isIntact = false;
        }
      });
      onRecords(writes);
    }
    if (isIntact) return;
    const { viewer, backfill } = replica.position;
    const pageTokens = listLoadTokens(listReplicaCollections(viewer)).filter(isDeferredToken);
    replica.updatePosition({ backfill: appendTokens(backfill, pageTokens) });
  }

  /**
   * Stores a snapshot of `replica`, and only then deletes a replica that it replaces. `beforeWrite` runs after the
   * snapshot, and nothing is written if it fails.
   */
  async saveReplica(replica: Replica, beforeWrite: () => Promise<void>): Promise<void> {
    const isFirstSave = this.storedCursor === null;
    // The page numbers of an unreadable replica are used again, which its manifest must not outlive.
    if (isFirstSave) await this.deleteReplica();
    if (this.table?.replica !== replica) {
      this.table = new PageTable(replica);
      replica.listCollections().forEach((page) => replica.markUnsaved(page));
    }
    const { table } = this;
    const { position } = replica;
    const drafts = table.takePageDrafts();
    try {
      await beforeWrite();
      const pages = await this.writePages(drafts);
      await this.writeManifest(position, [...table.pages, ...pages]);
      pages.forEach((page) => table.addPage(page));
    } catch (error) {
      drafts.forEach((draft) => replica.markUnsaved(draft));
      // Pages without any manifest would only take up the last free space.
      if (isFirstSave) await this.deleteReplica();
      throw error;
    }
    await this.deletePages(Array.from(this.unlistedKeys));
  }

  async deleteReplica(): Promise<void> {
    this.table = null;
    // One call: AsyncStorage on iOS rewrites its index after each, which on a full disk needs the pages' space.
    // The order does not matter, because the absence of a listed page is detected.
    await this.store.deleteValues([
      this.manifestKey,
      ...this.listedPageNumbers.map(this.getPageKey),
      ...this.unlistedKeys,
    ]);
    this.storedCursor = null;
    this.listedPageNumbers = [];
    this.unlistedKeys.clear();
  }

  private readonly getPageKey = (pageNumber: number): string => this.pageKeyPrefix + pageNumber;

  private readPageValues(entries: PageEntry[]): Promise<(string | null)[]> {
    return this.store.getValues(entries.map((entry) => this.getPageKey(entry.pageNumber)));
  }

  private async readReplica(): Promise<Replica> {
    const [manifestJson] = await this.store.getValues([this.manifestKey]);
    const { position, entries, nextPageNumber } = parseManifest(manifestJson ?? '');
    const [deferredEntries, firstEntries] = partition(entries, (entry) => entry.isDeferred);
    const values = await this.readPageValues(firstEntries);
    const table = new PageTable(new Replica(position));
    firstEntries.forEach((entry, index) => openStoredPage(table, entry, values[index] ?? ''));
    if (!table.replica.getRecord('users', position.viewer.id))
      throw new Error('The replica lacks its own user');
    this.table = table;
    this.unreadEntries = deferredEntries;
    this.nextPageNumber = nextPageNumber;
    this.setListedPages(position, entries);
    return table.replica;
  }

  /** After a failure it frees the space that it took. */
  private async writePages(drafts: PageDraft[]): Promise<StoredPage[]> {
    const pages: StoredPage[] = [];
    try {
      for (const draftChunk of chunk(drafts, MAX_PAGES_PER_CALL)) {
        const values = draftChunk.flatMap(serializePage).map(({ draft, json }): [string, string] => {
          const entry = {
            pageNumber: this.nextPageNumber++,
            isDeferred: draft.isDeferred,
            supersededMask: 0,
          };
          pages.push(createStoredPage(entry, draft, json.length));
          return [this.getPageKey(entry.pageNumber), json];
        });
        for (const [key] of values) this.unlistedKeys.add(key);
        await this.store.setValues(values);
      }
    } catch (error) {
      await this.deletePages(pages.map((page) => this.getPageKey(page.pageNumber)));
      throw error;
    }
    return pages;
  }

  /** A failed write can still reach the disk on iOS, so it leaves the pages of both manifests in place. */
  private async writeManifest(position: ReplicaPosition, entries: PageEntry[]): Promise<void> {
    const json = serializeManifest({ position, entries, nextPageNumber: this.nextPageNumber });
    this.storedCursor = Math.min(this.storedCursor ?? Infinity, position.sequence.sequenceNumber);
    await this.store.setValues([[this.manifestKey, json]]);
    this.setListedPages(position, entries);
  }

  private setListedPages(position: ReplicaPosition, entries: PageEntry[]): void {
    const removedNumbers = new Set(this.listedPageNumbers);
    this.storedCursor = position.sequence.sequenceNumber;
    this.listedPageNumbers = entries.map((entry) => entry.pageNumber);
    for (const pageNumber of this.listedPageNumbers) {
      if (!removedNumbers.delete(pageNumber)) this.unlistedKeys.delete(this.getPageKey(pageNumber));
    }
    for (const pageNumber of removedNumbers) this.unlistedKeys.add(this.getPageKey(pageNumber));
  }

  private async deletePages(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.store.deleteValues(keys);
    for (const key of keys) this.unlistedKeys.delete(key);
  }
}
