import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type Firestore,
} from 'firebase/firestore';

import { OperationError } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import type { RecordTypes, Timestamp } from '@/domain/records/types';
import { toRecord } from '@/domain/registry/documents';
import { listVisibilityFilters, type QueryDescription } from '@/domain/registry/queries';

import { buildQuery } from './buildQuery';

/** For each collection that can be paged by time, the field that names the record it belongs to. */
export const HISTORY_PARENT_FIELDS = {
  toolEvents: 'toolId',
  inspections: 'toolId',
  counts: 'placeId',
  stockMoves: 'itemId',
  purchaseOrders: 'supplier',
  messages: 'conversationId',
  tasks: 'sheetId',
  comments: 'taskId',
} as const;

export type HistoryCollection = keyof typeof HISTORY_PARENT_FIELDS;

export interface HistoryQuery<C extends HistoryCollection> {
  collection: C;
  /** The value of the collection's parent field, or null for the whole collection. */
  parentId: string | null;
  /** The last record of the previous page. */
  olderThan: { at: Timestamp | null; id: string } | null;
  pageSize: number;
}

/** Tasks are paged by when they were completed. The others have no time, and so come last. */
export function toHistoryCursor(record: RecordTypes[HistoryCollection]) {
  return { at: 'at' in record ? record.at : record.closedAt, id: record.id };
}

export function describeHistoryQuery(
  user: User,
  collection: HistoryCollection,
  parentId: string | null,
): QueryDescription {
  const filters = listVisibilityFilters(user, collection);
  if (parentId) filters.push({ field: HISTORY_PARENT_FIELDS[collection], operator: '==', value: parentId });
  return {
    collection,
    filters,
    sortOrder: { field: collection === 'tasks' ? 'closedAt' : 'at', direction: 'desc' },
  };
}

async function fetchRecordsAndTombstones<C extends HistoryCollection>(
  firestore: Firestore,
  user: User,
  { collection, parentId, olderThan, pageSize }: HistoryQuery<C>,
): Promise<RecordTypes[C][]> {
  const pageQuery = query(
    buildQuery(firestore, user.companyId, describeHistoryQuery(user, collection, parentId)),
    orderBy(documentId(), 'desc'),
    ...(olderThan ? [startAfter(olderThan.at, olderThan.id)] : []),
    limit(pageSize),
  );
  const snapshot = await getDocsFromServer(pageQuery).catch(() => {
    throw new OperationError('server_unreachable');
  });
  return snapshot.docs.map((document) => toRecord(collection, document.data()));
}

/**
 * Reads one page of history from the server, newest first. It includes records that left the replica, and no
 * tombstones. Only the last page has fewer than `pageSize` records.
 */
export async function fetchHistory<C extends HistoryCollection>(
  firestore: Firestore,
  user: User,
  historyQuery: HistoryQuery<C>,
): Promise<RecordTypes[C][]> {
  const { pageSize } = historyQuery;
  const records: RecordTypes[C][] = [];
  let { olderThan } = historyQuery;
  do {
    const page = await fetchRecordsAndTombstones(firestore, user, { ...historyQuery, olderThan });
    records.push(...page.filter((record) => !record.isDeleted));
    olderThan = page.map(toHistoryCursor)[pageSize - 1] ?? null;
  } while (olderThan && records.length < pageSize);
  return records.slice(0, pageSize);
}
