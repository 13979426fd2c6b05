import { groupBy } from 'es-toolkit';

import type { CollectionName } from '@/domain/records/types';

import type { Replica } from './Replica';
import {
  createPageDrafts,
  listPageRecords,
  MAX_PAGE_RECORD_COUNT,
  supersedeRecord,
  type PageDraft,
  type StoredPage,
} from './storedPage';

/** Bounds the stored bytes at 1.5 times the records, and the rewritten records at 2 per changed one. */
const MIN_CURRENT_RECORD_FRACTION = 2 / 3;
/** Each save adds a small page. A collection's small pages are merged when it has more than this many. */
const MAX_SMALL_PAGE_COUNT = 8;
const SMALL_PAGE_LENGTH = 16_000;

function isSparsePage({ recordCount, slots }: StoredPage): boolean {
  return recordCount < slots.length * MIN_CURRENT_RECORD_FRACTION;
}

function isSmallPage({ slots, length }: StoredPage): boolean {
  return slots.length < MAX_PAGE_RECORD_COUNT / 2 && length < SMALL_PAGE_LENGTH;
}

/**
 * Knows which stored page holds each record. A changed record goes to a new page and is only marked as superseded
 * in its old one, so records that change together, such as the tools of a van, come to share their pages.
 */
export class PageTable {
  readonly pages = new Set<StoredPage>();
  /** A collection is indexed by its first change, which keeps that work out of the start of the app. */
  private readonly indexes = new Map<CollectionName, Map<string, StoredPage>>();

  constructor(readonly replica: Replica) {}

  addPage(page: StoredPage): void {
    this.pages.add(page);
    const pagesByRecordId = this.indexes.get(page.collection);
    if (pagesByRecordId) listPageRecords(page).forEach(({ id }) => pagesByRecordId.set(id, page));
  }

  /** Removes the unsaved records from the table, and returns the pages that must be added to complete it. */
  takePageDrafts(): PageDraft[] {
    const { tables } = this.replica;
    tables.forEach(({ unsavedIds }, collection) =>
      unsavedIds.forEach((id) => this.removeRecord(collection, id)),
    );
    this.removePages(Array.from(this.pages).filter(isSparsePage));
    const smallPages = Array.from(this.pages).filter(isSmallPage);
    for (const pages of Object.values(
      groupBy(smallPages, (page) => `${page.collection}/${page.isDeferred}`),
    )) {
      if (pages.length > MAX_SMALL_PAGE_COUNT) this.removePages(pages);
    }
    return Array.from(tables).flatMap(([collection, { recordsById, unsavedIds }]) => {
      const records = Array.from(unsavedIds).flatMap((id) => recordsById.get(id) ?? []);
      unsavedIds.clear();
      return createPageDrafts({ collection, records });
    });
  }

  private removeRecord(collection: CollectionName, id: string): void {
    const page = this.pages.size > 0 && this.getIndex(collection).get(id);
    if (!page) return;
    this.getIndex(collection).delete(id);
    supersedeRecord(page, id);
    // A deleted record must not remain on the disk.
    if (!this.replica.getRecord(collection, id)) this.removePages([page]);
  }

  private removePages(pages: StoredPage[]): void {
    for (const page of pages) {
      const { collection } = page;
      const records = listPageRecords(page);
      this.pages.delete(page);
      records.forEach(({ id }) => this.indexes.get(collection)?.delete(id));
      this.replica.markUnsaved({ collection, records });
    }
  }

  private getIndex(collection: CollectionName): Map<string, StoredPage> {
    let pagesByRecordId = this.indexes.get(collection);
    if (!pagesByRecordId) {
      this.indexes.set(collection, (pagesByRecordId = new Map()));
      this.pages.forEach((page) => page.collection === collection && this.addPage(page));
    }
    return pagesByRecordId;
  }
}
