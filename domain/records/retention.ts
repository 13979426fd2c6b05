import { DAY_MS } from '@/domain/time';

import type { BaseRecord, CollectionName, RecordTypes, Timestamp } from './types';

export const HISTORY_RETENTION_MS = 30 * DAY_MS;

/** For each history collection: when a record became history, or null while it is open. */
const CLOSED_AT_GETTERS: { [C in CollectionName]?: (record: RecordTypes[C]) => Timestamp | null } = {
  toolEvents: (event) => event.at,
  transfers: (transfer) => transfer.createdAt,
  transferLines: (line) => line.decidedAt,
  counts: (count) => count.at,
  stockMoves: (move) => move.at,
  reorders: (reorder) => reorder.closedAt,
  equipmentRequests: (request) => request.closedAt,
  messages: (message) => message.at,
  notifications: (notification) => notification.at,
};

export function isHistoryCollection(collection: CollectionName): boolean {
  return collection in CLOSED_AT_GETTERS;
}

/** Returns the time after which replicas omit `record`. The server keeps it. */
export function getReplicaExpiresAt(collection: CollectionName, record: BaseRecord): Timestamp {
  const closedAt = CLOSED_AT_GETTERS[collection]?.(record as never) ?? null;
  return closedAt === null ? Number.MAX_SAFE_INTEGER : closedAt + HISTORY_RETENTION_MS;
}
