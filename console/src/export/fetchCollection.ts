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
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { toRecord } from '@/domain/registry/documents';
import { listVisibilityFilters } from '@/domain/registry/queries';
import { buildQuery } from '@/services/backend/buildQuery';

const PAGE_SIZE = 2000;

/** Reads from the server every record of `collection` that `user` may read, however old. */
export async function fetchCollection(
  firestore: Firestore,
  user: User,
  collection: CollectionName,
): Promise<BaseRecord[]> {
  const filters = listVisibilityFilters(user, collection);
  const firstPage = query(
    buildQuery(firestore, user.companyId, { collection, filters, sortOrder: null }),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );
  const records: BaseRecord[] = [];
  for (let pageQuery = firstPage; ; pageQuery = query(firstPage, startAfter(records.at(-1)?.id))) {
    const { docs } = await getDocsFromServer(pageQuery).catch(() => {
      throw new OperationError('server_unreachable');
    });
    records.push(...docs.map((document) => toRecord(collection, document.data())));
    if (docs.length < PAGE_SIZE) return records.filter((record) => !record.isDeleted);
  }
}
