import { collection, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

import { getCollectionPath } from '@/domain/registry/paths';
import type { QueryDescription } from '@/domain/registry/queries';

export function buildQuery(firestore: Firestore, companyId: string, description: QueryDescription): Query {
  const { filters, sortOrder } = description;
  return query(
    collection(firestore, getCollectionPath(companyId, description.collection)),
    ...filters.map(({ field, operator, value }) => where(field, operator, value)),
    ...(sortOrder ? [orderBy(sortOrder.field, sortOrder.direction)] : []),
  );
}
