import { createHash } from 'node:crypto';

import type { BaseRecord, CollectionName, QueryField } from '@/domain/records/types';

import type { DatabaseWrite } from './RecordDatabase';

/**
 * Fields that operations keep unique in a company and that imports look up in bulk. Each value has a key
 * document, so that any number of values costs one batched read instead of one query per 30 values.
 */
const UNIQUE_FIELDS: { [C in CollectionName]?: QueryField<C>[] } = {
  tools: ['assetNoKey', 'qrCode'],
  items: ['skuKey'],
  bins: ['qrCode'],
};

export interface UniqueKeyDocument {
  recordId: string;
}

export function listUniqueFields(collection: CollectionName): string[] {
  return UNIQUE_FIELDS[collection] ?? [];
}

export function isUniqueField(collection: CollectionName, field: string): boolean {
  return listUniqueFields(collection).includes(field);
}

/** The value is hashed, because a scanned code must never be a path segment. */
export function getUniqueKeyPath(
  companyId: string,
  collection: CollectionName,
  field: string,
  value: string,
): string {
  const id = createHash('sha256').update(`${collection}.${field}=${value}`).digest('hex');
  return `companies/${companyId}/uniqueKeys/${id}`;
}

/** Returns null for a tombstone, which releases its values. */
export function getUniqueValue(record: BaseRecord | undefined, field: string): string | null {
  const value: unknown = record?.[field as keyof BaseRecord];
  return typeof value === 'string' && !record?.isDeleted ? value : null;
}

/** Returns the key documents that `writes` change, by path. Null deletes the document. */
export function collectUniqueKeyChanges(
  companyId: string,
  writes: readonly DatabaseWrite[],
): Map<string, UniqueKeyDocument | null> {
  const changes = new Map<string, UniqueKeyDocument | null>();
  for (const { collection, record, previousRecord } of writes) {
    for (const field of listUniqueFields(collection)) {
      const previousValue = getUniqueValue(previousRecord, field);
      const value = getUniqueValue(record, field);
      if (value === previousValue) continue;
      if (value !== null)
        changes.set(getUniqueKeyPath(companyId, collection, field, value), { recordId: record.id });
      if (previousValue === null) continue;
      // Another record of the same commit may have taken the released value.
      const releasedPath = getUniqueKeyPath(companyId, collection, field, previousValue);
      if (!changes.has(releasedPath)) changes.set(releasedPath, null);
    }
  }
  return changes;
}
