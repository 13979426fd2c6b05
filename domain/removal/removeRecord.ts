import { omit } from 'es-toolkit';

import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import type { Operation } from '@/domain/operations/types';
import type { BaseRecord, RecordKey, RecordTypes } from '@/domain/records/types';

import { REMOVAL_RULES } from './removalRules';
import { REMOVABLE_COLLECTIONS, type RemovableCollection } from './types';

// A removed record is a tombstone in its collection and a copy in `removedRecords`. So it is hidden from every
// reader without a filter, leaves the phones, and can return under its ID with its labels.

/** Removes a record. The caller checks that no current record refers to it. */
export function removeRecord<C extends RemovableCollection>(
  context: OperationContext,
  collection: C,
  id: string,
): void {
  const record = context.requireRecord(collection, id);
  const { sequenceNumber } = record;
  REMOVAL_RULES[collection].releaseRecord?.(context, record);
  context.setRecord('removedRecords', {
    id,
    collection,
    fields: omit(record as BaseRecord, ['id', 'sequenceNumber']),
    removedByUserId: context.user.id,
    removedAt: context.now,
  });
  // Without its fields, so that a query for a place's tools does not read those of an undone import.
  context.writeRecord(collection, { id, isDeleted: true, ...(sequenceNumber && { sequenceNumber }) });
  if (context.company.lastRemovalAt !== context.now)
    context.updateRecord('companies', context.companyId, { lastRemovalAt: context.now });
}

/** Returns the record of `collection` that `entry` holds, with the defaults of fields that were added since. */
export function toRemovedRecord<C extends RemovableCollection>(
  collection: C,
  { id, fields }: RecordTypes['removedRecords'],
): RecordTypes[C] {
  return { ...fields, ...REMOVAL_RULES[collection].definition.schema.parse(fields), id } as RecordTypes[C];
}

/** Deletes and returns the copy of a removed record, which the caller writes to `collection` again. */
export function takeRemovedRecord<C extends RemovableCollection>(
  transaction: RecordTransaction,
  collection: C,
  id: string | undefined,
): RecordTypes[C] | undefined {
  const entry = !transaction.getRecord(collection, id) && transaction.getRecord('removedRecords', id);
  if (!entry || entry.collection !== collection) return undefined;
  transaction.writeRecord('removedRecords', { id: entry.id, isDeleted: true });
  return toRemovedRecord(collection, entry);
}

/** Brings a removed record back, with the removed records that it refers to. Does nothing for any other `id`. */
export function restoreRemovedRecord<C extends RemovableCollection>(
  transaction: RecordTransaction,
  collection: C,
  id: string,
): void {
  const record = takeRemovedRecord(transaction, collection, id);
  if (!record) return;
  const rule = REMOVAL_RULES[collection];
  restoreRemovedRecords(transaction, rule.listReferences?.(record) ?? []);
  transaction.writeRecord(collection, { ...record, ...rule.resolveConflicts?.(transaction, record) });
  rule.completeRestoration?.(transaction, record);
}

function restoreRemovedRecords(transaction: RecordTransaction, keys: readonly RecordKey[]): void {
  for (const key of keys) {
    const collection = REMOVABLE_COLLECTIONS.find((name) => name === key.collection);
    if (collection) restoreRemovedRecord(transaction, collection, key.id);
  }
}

/** Brings back the records in `reads` if the phone that made `operation` had not seen every removal. */
export function restoreForLateOperation(
  context: OperationContext,
  { minOccurredAt = 0 }: Operation,
  reads: readonly RecordKey[],
): void {
  if (minOccurredAt >= (context.company.lastRemovalAt ?? 0)) return;
  // An operation names a pool and not its units, so it stands for those that the phone still had.
  const unitIds = reads
    .flatMap(({ collection, id }) =>
      collection === 'pools' ? (context.getRecord('pools', id)?.toolIds ?? []) : [],
    )
    .filter((id) => (context.getRecord('removedRecords', id)?.removedAt ?? 0) > minOccurredAt);
  restoreRemovedRecords(context, [...reads, ...toRecordKeys('tools', unitIds)]);
}
