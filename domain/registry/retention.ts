import { omit } from 'es-toolkit';

import type { BaseRecord, CollectionName, RecordTypes, Timestamp } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';

export const HISTORY_RETENTION_MS = 30 * DAY_MS;
const SEEN_EVENT_RETENTION_MS = 90 * DAY_MS;
const QUEUED_EMAIL_RETENTION_MS = 7 * DAY_MS;

/** The document field that Firestore's TTL policies read. It is not part of a record. */
export const TTL_FIELD = 'deleteAt';

/** For each history collection: when a record became history, or null while it is open. */
const CLOSED_AT_GETTERS: { [C in CollectionName]?: (record: RecordTypes[C]) => Timestamp | null } = {
  invites: (invite) => invite.expiresAt,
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

/** Returns the time after which replicas omit `record`. */
export function getReplicaExpiresAt(collection: CollectionName, record: BaseRecord): Timestamp {
  const closedAt = CLOSED_AT_GETTERS[collection]?.(record as never) ?? null;
  return closedAt === null ? Number.MAX_SAFE_INTEGER : closedAt + HISTORY_RETENTION_MS;
}

/** The server keeps all other records. A TTL deletion leaves no tombstone, so replicas must expire it too. */
const DELETION_TIME_GETTERS: { [C in CollectionName]?: (record: RecordTypes[C]) => Timestamp } = {
  invites: (invite) => getReplicaExpiresAt('invites', invite),
  seenEvents: (event) => event.at + SEEN_EVENT_RETENTION_MS,
  queuedEmails: (email) => email.at + QUEUED_EMAIL_RETENTION_MS,
};

export const TTL_COLLECTIONS = Object.keys(DELETION_TIME_GETTERS);

/** Returns the time after which the server deletes `record`, or null when it never does. */
export function getDeletionTime(collection: CollectionName, record: BaseRecord): Timestamp | null {
  return DELETION_TIME_GETTERS[collection]?.(record as never) ?? null;
}

/** Returns the record that a Firestore document holds. */
export function toRecord(document: object): BaseRecord {
  return (TTL_FIELD in document ? omit(document, [TTL_FIELD]) : document) as BaseRecord;
}
