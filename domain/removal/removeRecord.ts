import { omit, sortBy } from 'es-toolkit';

import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import type { Operation } from '@/domain/operations/types';
import type { BaseRecord, RecordKey, RecordReader, RecordTypes } from '@/domain/records/types';

import { listDependents } from './dependents';
import { JOB_REMOVAL_RULES } from './jobRemovalRules';
import { REMOVAL_RULES } from './removalRules';
import {
  RESTORABLE_COLLECTIONS,
  type RemovalRule,
  type RemovedRecord,
  type RestorableCollection,
} from './types';

// A removed record is a tombstone in its collection and a copy in `removedRecords`. So it is hidden from every
// reader without a filter, leaves the phones, and can return under its ID with its labels.

/** How many dependents one operation removes or restores, so that it fits in a commit. */
export const MAX_DEPENDENT_COUNT = 200;

const RULES: { [C in RestorableCollection]: RemovalRule<RecordTypes[C]> } = {
  ...REMOVAL_RULES,
  ...JOB_REMOVAL_RULES,
};

function removeOneRecord<C extends RestorableCollection>(
  context: OperationContext,
  collection: C,
  id: string,
  details: Pick<RemovedRecord, 'reason' | 'ownerId'>,
): void {
  const record = context.requireRecord(collection, id);
  const { sequenceNumber } = record;
  RULES[collection].releaseRecord?.(context, record);
  context.setRecord('removedRecords', {
    id,
    collection,
    fields: omit(record as BaseRecord, ['id', 'sequenceNumber']),
    ...details,
    removedByUserId: context.user.id,
    removedAt: context.now,
  });
  // Without its fields, so that a query for a place's tools does not read those of an undone import.
  context.writeRecord(collection, { id, isDeleted: true, ...(sequenceNumber && { sequenceNumber }) });
}

/**
 * Removes a record after its dependents. With more than `MAX_DEPENDENT_COUNT` it removes only that many of them, and
 * a further operation continues. The caller checks that no other current record refers to it.
 */
export function removeRecord(
  context: OperationContext,
  collection: RestorableCollection,
  id: string,
  reason: RemovedRecord['reason'] = 'deleted',
): void {
  const dependents = listDependents(context, { collection, id }, context.now);
  for (const dependent of dependents.slice(0, MAX_DEPENDENT_COUNT))
    removeOneRecord(context, dependent.collection, dependent.id, { reason, ownerId: id });
  if (dependents.length <= MAX_DEPENDENT_COUNT)
    removeOneRecord(context, collection, id, { reason, ownerId: null });
  if (context.company.lastRemovalAt !== context.now)
    context.updateRecord('companies', context.companyId, { lastRemovalAt: context.now });
}

/** Returns the record of `collection` that `entry` holds, with the defaults of fields that were added since. */
export function toRemovedRecord<C extends RestorableCollection>(
  collection: C,
  { id, fields }: RemovedRecord,
): RecordTypes[C] {
  return { ...fields, ...RULES[collection].definition.schema.parse(fields), id } as RecordTypes[C];
}

function findRemovedEntry(
  reader: RecordReader,
  collection: RestorableCollection,
  id: string | undefined,
): RemovedRecord | undefined {
  const entry = reader.getRecord(collection, id) ? undefined : reader.getRecord('removedRecords', id);
  return entry?.collection === collection ? entry : undefined;
}

function listEntryReferences<C extends RestorableCollection>(collection: C, entry: RemovedRecord) {
  return RULES[collection].listReferences?.(toRemovedRecord(collection, entry)) ?? [];
}

/** Deletes and returns the copy of a removed record, which the caller writes to `collection` again. */
export function takeRemovedRecord<C extends RestorableCollection>(
  transaction: RecordTransaction,
  collection: C,
  id: string | undefined,
): RecordTypes[C] | undefined {
  const entry = findRemovedEntry(transaction, collection, id);
  if (!entry) return undefined;
  transaction.writeRecord('removedRecords', { id: entry.id, isDeleted: true });
  return toRemovedRecord(collection, entry);
}

/**
 * Brings back what was removed with the record `ownerId`, except what refers to a record that was removed apart from
 * it. Tasks come last, and those beyond `MAX_DEPENDENT_COUNT` stay removed until they are named.
 */
export function restoreDependents(transaction: RecordTransaction, ownerId: string): void {
  const entries = transaction
    .queryRecords('removedRecords', 'ownerId', ownerId)
    .filter((entry) =>
      listEntryReferences(entry.collection, entry).every(
        ({ collection, id }) =>
          transaction.getRecord(collection, id) ??
          transaction.getRecord('removedRecords', id)?.ownerId === ownerId,
      ),
    );
  const sortedEntries = sortBy(entries, [
    (entry) => entry.collection === 'tasks',
    (entry) => !!entry.fields.closedAt,
  ]);
  restoreRemovedRecords(transaction, sortedEntries.slice(0, MAX_DEPENDENT_COUNT));
}

/** Brings a removed record back, with the removed records that it refers to. Does nothing for any other `id`. */
export function restoreRemovedRecord<C extends RestorableCollection>(
  transaction: RecordTransaction,
  collection: C,
  id: string,
): void {
  const entry = findRemovedEntry(transaction, collection, id);
  if (entry) restoreRemovedRecords(transaction, listEntryReferences(collection, entry));
  // A dependent has now returned with its owner.
  const record = takeRemovedRecord(transaction, collection, id);
  if (!record) return;
  const rule = RULES[collection];
  transaction.writeRecord(collection, { ...record, ...rule.resolveConflicts?.(transaction, record) });
  rule.completeRestoration?.(transaction, record);
  if (!entry?.ownerId && (collection === 'places' || collection === 'items'))
    restoreDependents(transaction, id);
}

function restoreRemovedRecords(transaction: RecordTransaction, keys: readonly RecordKey[]): void {
  for (const key of keys) {
    const collection = RESTORABLE_COLLECTIONS.find((name) => name === key.collection);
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
