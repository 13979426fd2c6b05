import type { Firestore } from 'firebase/firestore';

import { fetchAllPages } from '@/console/src/fetchAllPages';
import type { User } from '@/domain/people/types';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { listVisibilityFilters } from '@/domain/registry/queries';
import { buildQuery } from '@/services/backend/buildQuery';

/** Reads from the server every record of `collection` that `user` may read, however old. */
export function fetchCollection(
  firestore: Firestore,
  user: User,
  collection: CollectionName,
): Promise<BaseRecord[]> {
  const filters = listVisibilityFilters(user, collection);
  return fetchAllPages(
    collection,
    buildQuery(firestore, user.companyId, { collection, filters, sortOrder: null }),
  );
}
