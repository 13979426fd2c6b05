import { isEqual, omit } from 'es-toolkit';

import { COLLECTIONS } from '@/domain/registry/collections';

/** Returns a message unless `record` is a tombstone or has exactly the fields of its collection's schema, otherwise null. */
export function findSchemaViolation(collection, record) {
  if (record.isDeleted) return null;
  const fields = omit(record, ['id', 'sequenceNumber', 'editStamps']);
  const { data, error } = COLLECTIONS[collection].schema.safeParse(fields);
  if (isEqual(data, fields)) return null;
  return `${collection}/${record.id}: ${error?.message ?? `expected ${JSON.stringify(data)}`}, found ${JSON.stringify(fields)}`;
}
