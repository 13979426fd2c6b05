import type { BaseRecord, CollectionName } from '@/domain/records/types';
import type { OwnerFilter, Viewer } from '@/domain/records/visibility';
import { hasRole, type RoleHolder } from '@/domain/roles';

import { COLLECTION_NAMES, COLLECTIONS } from './collections';

/** Returns `'all'`, the filter that limits `viewer` to their own records, or null without read access. */
export function getReadScope(viewer: RoleHolder, collection: CollectionName): 'all' | OwnerFilter | null {
  const { roles, ownerFilter } = COLLECTIONS[collection].visibility;
  return hasRole(viewer, ...roles) ? 'all' : (ownerFilter ?? null);
}

export function canReadRecord(viewer: Viewer, collection: CollectionName, record: BaseRecord): boolean {
  const scope = getReadScope(viewer, collection);
  if (scope === null || scope === 'all') return scope === 'all';
  const owner: unknown = record[scope.field as keyof BaseRecord];
  return Array.isArray(owner) ? owner.includes(viewer.id) : owner === viewer.id;
}

/** Lists the collections in `viewer`'s replica. Operation results go to the outbox instead. */
export function listReplicaCollections(viewer: RoleHolder): CollectionName[] {
  return COLLECTION_NAMES.filter(
    (collection) => collection !== 'operationResults' && getReadScope(viewer, collection),
  );
}
