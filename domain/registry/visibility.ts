import { getIdentityId } from '@/domain/records/identities';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import type { OwnerFilter, Viewer } from '@/domain/records/visibility';
import { hasRole, type RoleHolder } from '@/domain/roles';

import { COLLECTION_NAMES, COLLECTIONS } from './collections';

/** Returns `'all'`, the filter that limits `viewer` to their own records, or null without read access. */
export function getReadScope(viewer: RoleHolder, collection: CollectionName): 'all' | OwnerFilter | null {
  const { roles, ownerFilter } = COLLECTIONS[collection].visibility;
  return hasRole(viewer, ...roles) ? 'all' : (ownerFilter ?? null);
}

/** Returns the value by which `filter` selects the records of `viewer`. */
export function getOwnerId(viewer: Viewer, filter: OwnerFilter): string {
  return filter.ownerType === 'identity' ? getIdentityId(viewer) : viewer.id;
}

export function canReadRecord(viewer: Viewer, collection: CollectionName, record: BaseRecord): boolean {
  const scope = getReadScope(viewer, collection);
  if (scope === null || scope === 'all') return scope === 'all';
  const owner: unknown = record[scope.field as keyof BaseRecord];
  const ownerId = getOwnerId(viewer, scope);
  return Array.isArray(owner) ? owner.includes(ownerId) : owner === ownerId;
}

/** Lists the collections in `viewer`'s replica. Operation results go to the outbox instead. */
export function listReplicaCollections(viewer: RoleHolder): CollectionName[] {
  return COLLECTION_NAMES.filter(
    (collection) => collection !== 'operationResults' && getReadScope(viewer, collection),
  );
}
