import { createHash } from 'node:crypto';

import { difference } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { COLLECTIONS } from '@/domain/registry/collections';

import type { DatabaseWrite } from './RecordDatabase';

/**
 * Each value has one key document for all lookup fields, so a batched read replaces one query per field and 30
 * values. It has one entry, named `<collection>:<field>:<record ID>`, for each use of the value.
 */
type LookupKeyChange = Record<string, true | FieldValue>;

function getEntryPrefix(collection: CollectionName, field: string): string {
  return `${collection}:${field}:`;
}

export function listLookupFields(collection: CollectionName): readonly string[] {
  return COLLECTIONS[collection].lookupFields ?? [];
}

/** The value is hashed, because a scanned code must never be a path segment. */
export function getLookupKeyPath(companyId: string, value: string): string {
  return `companies/${companyId}/lookupKeys/${createHash('sha256').update(value).digest('hex')}`;
}

/** Lists the strings in `field`. A tombstone has none. */
export function listLookupValues(record: BaseRecord | undefined, field: string): string[] {
  const values: unknown[] = record?.isDeleted ? [] : [record?.[field as keyof BaseRecord]].flat();
  return values.filter((value) => typeof value === 'string');
}

export function listKeyRecordIds(keyDocument: object, collection: CollectionName, field: string): string[] {
  const prefix = getEntryPrefix(collection, field);
  return Object.keys(keyDocument).flatMap((name) =>
    name.startsWith(prefix) ? name.slice(prefix.length) : [],
  );
}

/** Lists the values of `field` whose key documents gain and lose an entry by `write`. */
export function diffLookupValues(
  { record, previousRecord, isRebuild }: Omit<DatabaseWrite, 'isCreate'>,
  field: string,
) {
  const previousValues = listLookupValues(previousRecord, field);
  const values = listLookupValues(record, field);
  return {
    addedValues: isRebuild ? values : difference(values, previousValues),
    removedValues: difference(previousValues, values),
  };
}

/** Returns, by path, what to merge into each key document that `writes` change. */
export function collectLookupKeyChanges(
  companyId: string,
  writes: readonly DatabaseWrite[],
): Map<string, LookupKeyChange> {
  const changes = new Map<string, LookupKeyChange>();
  function changeEntries(values: string[], entryName: string, entry: true | FieldValue): void {
    for (const value of values) {
      const path = getLookupKeyPath(companyId, value);
      changes.set(path, Object.assign(changes.get(path) ?? {}, { [entryName]: entry }));
    }
  }
  for (const write of writes) {
    for (const field of listLookupFields(write.collection)) {
      const entryName = getEntryPrefix(write.collection, field) + write.record.id;
      const { addedValues, removedValues } = diffLookupValues(write, field);
      changeEntries(addedValues, entryName, true);
      changeEntries(removedValues, entryName, FieldValue.delete());
    }
  }
  return changes;
}
