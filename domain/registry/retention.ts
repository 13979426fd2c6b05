import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import type { BaseRecord, CollectionName, Timestamp } from '@/domain/records/types';

import { COLLECTIONS } from './collections';

export function isHistoryCollection(collection: CollectionName): boolean {
  return COLLECTIONS[collection].getClosedAt !== undefined;
}

/** Returns the time after which replicas omit `record`. */
export function getReplicaExpiresAt(collection: CollectionName, record: BaseRecord): Timestamp {
  const closedAt = COLLECTIONS[collection].getClosedAt?.(record as never) ?? null;
  return closedAt === null ? Number.MAX_SAFE_INTEGER : closedAt + HISTORY_RETENTION_MS;
}
