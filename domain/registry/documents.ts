import { memoize } from 'es-toolkit';
import { z } from 'zod';

import type { BaseRecord, CollectionName, RecordTypes } from '@/domain/records/types';

import { COLLECTION_NAMES, COLLECTIONS } from './collections';
import { getReplicaExpiresAt, isHistoryCollection } from './retention';

// A Firestore document is a record with the expiry stamps below, which the commit derives from it.

/** Orders the first load of a history collection. */
export const REPLICA_EXPIRY_FIELD = 'replicaExpiresAt';
/** Read by Firestore's TTL policies. */
export const TTL_FIELD = 'deleteAt';

export const TTL_COLLECTIONS = COLLECTION_NAMES.filter(
  (collection) => COLLECTIONS[collection].getDeletionTime,
);

const listFieldDefaults = memoize((collection: CollectionName) =>
  Object.entries(COLLECTIONS[collection].schema.shape).flatMap(([field, schema]) =>
    schema instanceof z.ZodDefault ? [{ field, value: schema.def.defaultValue }] : [],
  ),
);

/** Adds, in place, the fields that `records` lack because an earlier release stored them. Validates nothing. */
export function fillFieldDefaults(collection: CollectionName, records: readonly object[]): void {
  for (const { field, value } of listFieldDefaults(collection)) {
    for (const record of records as Record<string, unknown>[]) {
      if (record[field] === undefined) record[field] = value;
    }
  }
}

/** Returns the record that a document holds. Every document that is read as a record goes through it. */
export function toRecord<C extends CollectionName>(collection: C, document: object): RecordTypes[C] {
  const {
    [REPLICA_EXPIRY_FIELD]: _replicaExpiresAt,
    [TTL_FIELD]: _deleteAt,
    ...record
  } = document as Record<string, unknown>;
  fillFieldDefaults(collection, [record]);
  return record as unknown as RecordTypes[C];
}

export function toDocument(collection: CollectionName, record: BaseRecord): object {
  const deletionTime = COLLECTIONS[collection].getDeletionTime?.(record as never);
  return {
    ...record,
    ...(isHistoryCollection(collection) && {
      [REPLICA_EXPIRY_FIELD]: getReplicaExpiresAt(collection, record),
    }),
    ...(deletionTime !== undefined && { [TTL_FIELD]: new Date(deletionTime) }),
  };
}
