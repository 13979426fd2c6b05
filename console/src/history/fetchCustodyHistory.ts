import { chunk } from 'es-toolkit';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';

import type { User } from '@/domain/people/types';
import { toRecord } from '@/domain/registry/documents';
import { listVisibilityFilters, type QueryDescription } from '@/domain/registry/queries';
import { buildQuery } from '@/services/backend/buildQuery';

import {
  CUSTODY_HISTORY_PAGE_SIZE,
  CUSTODY_HISTORY_SOURCES,
  type CustodyCursor,
  type CustodyRecord,
  type CustodySubject,
} from './custodyHistory';

/** Firestore's limit for `in`. */
const MAX_QUERIED_ID_COUNT = 30;

export function describeCustodyQuery(
  user: User,
  collection: 'transferLines' | 'toolEvents',
): QueryDescription {
  return {
    collection,
    filters: listVisibilityFilters(user, collection),
    sortOrder: { field: collection === 'toolEvents' ? 'at' : 'createdAt', direction: 'desc' },
  };
}

/** Reads, from each source of `subject`, the newest page of the records that precede `cursor`, with their tombstones. */
export async function fetchCustodyHistory(
  firestore: Firestore,
  user: User,
  { type, ids }: CustodySubject,
  cursor: CustodyCursor | null,
): Promise<CustodyRecord[]> {
  const pages = CUSTODY_HISTORY_SOURCES[type].flatMap(({ collection, field }) =>
    chunk(ids, MAX_QUERIED_ID_COUNT).map(async (queriedIds) => {
      const snapshot = await getDocsFromServer(
        query(
          buildQuery(firestore, user.companyId, describeCustodyQuery(user, collection)),
          where(field, 'in', queriedIds),
          orderBy(documentId(), 'desc'),
          ...(cursor ? [startAfter(cursor.at, cursor.id)] : []),
          limit(CUSTODY_HISTORY_PAGE_SIZE),
        ),
      );
      return snapshot.docs.map((document) => toRecord(collection, document.data()));
    }),
  );
  return (await Promise.all(pages)).flat();
}
