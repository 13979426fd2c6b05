import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import type { BaseRecord, CollectionName, Timestamp } from '@/domain/records/types';
import { hasRole, type RoleHolder } from '@/domain/roles';

import { COLLECTIONS } from './collections';

export function isHistoryCollection(collection: CollectionName): boolean {
  return COLLECTIONS[collection].getClosedAt !== undefined;
}

/** Returns whether the closed records of `collection` leave `viewer`'s replica. */
export function isExpiringCollection(viewer: RoleHolder, collection: CollectionName): boolean {
  const { getClosedAt, retainingRoles } = COLLECTIONS[collection];
  return getClosedAt !== undefined && !(retainingRoles && hasRole(viewer, ...retainingRoles));
}

/** Returns whether `viewer`'s replica omits `record` at the server's time `now`. */
export function hasExpired(
  viewer: RoleHolder,
  collection: CollectionName,
  record: BaseRecord,
  now: Timestamp,
): boolean {
  return getReplicaExpiresAt(collection, record) <= now && isExpiringCollection(viewer, collection);
}

/** Returns the time after which replicas omit `record`, except those of its collection's `retainingRoles`. */
export function getReplicaExpiresAt(collection: CollectionName, record: BaseRecord): Timestamp {
  const closedAt = COLLECTIONS[collection].getClosedAt?.(record as never) ?? null;
  return closedAt === null ? Number.MAX_SAFE_INTEGER : closedAt + HISTORY_RETENTION_MS;
}
