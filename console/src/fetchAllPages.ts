import { getDocsFromServer, limit, query, startAfter, type Query } from 'firebase/firestore';

import { OperationError } from '@/domain/operations/errors';
import type { CollectionName, RecordTypes } from '@/domain/records/types';
import { toRecord } from '@/domain/registry/documents';

const FETCHED_PAGE_SIZE = 2000;

/** Reads from the server every record of `collection` that `baseQuery` matches. */
export async function fetchAllPages<C extends CollectionName>(
  collection: C,
  baseQuery: Query,
): Promise<RecordTypes[C][]> {
  const records: RecordTypes[C][] = [];
  let pageQuery = baseQuery;
  for (;;) {
    const { docs } = await getDocsFromServer(query(pageQuery, limit(FETCHED_PAGE_SIZE))).catch(() => {
      throw new OperationError('server_unreachable');
    });
    records.push(...docs.map((document) => toRecord(collection, document.data())));
    if (docs.length < FETCHED_PAGE_SIZE) return records.filter((record) => !record.isDeleted);
    pageQuery = query(baseQuery, startAfter(docs.at(-1)));
  }
}
