import type { CollectionName } from '@/domain/records/types';
import type { OwnerFilter, Viewer } from '@/domain/records/visibility';

import { REPLICA_EXPIRY_FIELD } from './documents';
import { isExpiringCollection } from './retention';
import { getOwnerId, getReadScope } from './visibility';

export interface QueryFilter {
  field: string;
  operator: OwnerFilter['operator'];
  value: string;
}

/** A Firestore query as data. Both SDKs build their queries from it, and the index file is derived from it. */
export interface QueryDescription {
  collection: CollectionName;
  filters: QueryFilter[];
  /** Null sorts by ID alone. A range condition can apply only to this field. */
  sortOrder: { field: string; direction: 'asc' | 'desc' } | null;
}

/** Returns the filters without which the security rules refuse `viewer` a query on `collection`. */
export function listVisibilityFilters(viewer: Viewer, collection: CollectionName): QueryFilter[] {
  const scope = getReadScope(viewer, collection);
  if (scope === null || scope === 'all') return [];
  return [{ field: scope.field, operator: scope.operator, value: getOwnerId(viewer, scope) }];
}

export function describeChangesQuery(viewer: Viewer, collection: CollectionName): QueryDescription {
  return {
    collection,
    filters: listVisibilityFilters(viewer, collection),
    sortOrder: { field: 'sequenceNumber', direction: 'asc' },
  };
}

export function describePageQuery(viewer: Viewer, collection: CollectionName): QueryDescription {
  return {
    collection,
    filters: listVisibilityFilters(viewer, collection),
    sortOrder: isExpiringCollection(viewer, collection)
      ? { field: REPLICA_EXPIRY_FIELD, direction: 'desc' }
      : null,
  };
}
