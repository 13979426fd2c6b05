import { chunk, partition } from 'es-toolkit';

import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { COLLECTIONS } from '@/domain/registry/collections';
import { MAX_PAGE_LENGTH } from '@/domain/registry/replicaPages';

import type { ReplicaPage } from './Replica';

/** About 35 KB of tools. A mask has one bit per record and must remain a safe integer. */
export const MAX_PAGE_RECORD_COUNT = 40;

/** What the manifest says of a page. */
export interface PageEntry {
  pageNumber: number;
  isDeferred: boolean;
  /** Bit n is set when record n of the page has a later version in another page. */
  supersededMask: number;
}

export interface StoredPage extends PageEntry {
  collection: CollectionName;
  /** Null where the record is superseded. */
  slots: (BaseRecord | null)[];
  recordCount: number;
  /** The characters of the stored value. */
  length: number;
}

export interface PageDraft extends ReplicaPage {
  isDeferred: boolean;
}

/** Returns the records of `page` that load behind the screens, and the others. */
export function partitionDeferredRecords({ collection, records }: ReplicaPage): [BaseRecord[], BaseRecord[]] {
  const { deferredRecords, getClosedAt } = COLLECTIONS[collection];
  if (deferredRecords === 'closed' && getClosedAt)
    return partition(records, (record) => getClosedAt(record as never) !== null);
  return deferredRecords === 'all' ? [records, []] : [[], records];
}

/** Splits any number of records of one collection into pages. */
export function createPageDrafts(page: ReplicaPage): PageDraft[] {
  return partitionDeferredRecords(page).flatMap((group, groupIndex) =>
    chunk(group, MAX_PAGE_RECORD_COUNT).map((records) => ({
      ...page,
      records,
      isDeferred: groupIndex === 0,
    })),
  );
}

/** Returns several values for a page of large records. */
export function serializePage(draft: PageDraft): { draft: PageDraft; json: string }[] {
  const { collection, records } = draft;
  const json = JSON.stringify({ collection, records });
  if (json.length <= MAX_PAGE_LENGTH || records.length === 1) return [{ draft, json }];
  return chunk(records, Math.ceil(records.length / 2)).flatMap((half) =>
    serializePage({ ...draft, records: half }),
  );
}

export function listPageRecords({ slots }: Pick<StoredPage, 'slots'>): BaseRecord[] {
  return slots.filter(Boolean) as BaseRecord[];
}

export function createStoredPage(
  entry: PageEntry,
  { collection, records }: ReplicaPage,
  length: number,
): StoredPage {
  const { supersededMask } = entry;
  if (supersededMask === 0)
    return { ...entry, collection, slots: records, recordCount: records.length, length };
  // Bitwise operators would truncate the mask to 32 bits.
  const slots = records.map((record, index) => (Math.floor(supersededMask / 2 ** index) % 2 ? null : record));
  return { ...entry, collection, slots, recordCount: listPageRecords({ slots }).length, length };
}

export function supersedeRecord(page: StoredPage, id: string): void {
  const index = page.slots.findIndex((record) => record?.id === id);
  page.slots[index] = null;
  page.supersededMask += 2 ** index;
  page.recordCount -= 1;
}
