import { sortBy } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import { ensureJobProject } from '@/domain/places/jobProjects';
import type { RecordKey, RecordReader, RecordTypes } from '@/domain/records/types';

import { REMOVAL_RULES } from './removalRules';
import { MAX_DEPENDENT_COUNT, toRemovedRecord } from './removeRecord';
import { RESTORABLE_COLLECTIONS, type RemovedRecord, type RestorableCollection } from './types';

/** A merged tool returns only by being separated. */
function findRestorableEntry(
  reader: RecordReader,
  collection: RestorableCollection,
  id: string | undefined,
): RemovedRecord | undefined {
  const entry = reader.getRecord(collection, id) ? undefined : reader.getRecord('removedRecords', id);
  return entry?.collection === collection && !entry.merge ? entry : undefined;
}

function listEntryReferences<C extends RestorableCollection>(
  reader: RecordReader,
  collection: C,
  entry: RemovedRecord,
): RecordKey[] {
  return REMOVAL_RULES[collection].listReferences?.(toRemovedRecord(collection, entry), reader) ?? [];
}

/** Deletes every copy that the removal of a record has made. */
export function deleteRemovedEntry(transaction: RecordTransaction, { id, collection }: RemovedRecord): void {
  transaction.writeRecord('removedRecords', { id, isDeleted: true });
  if (transaction.getRecord('archivedRecords', id)) transaction.deleteRecord('archivedRecords', id);
  if (collection === 'tools' && transaction.getRecord('retiredLabels', id))
    transaction.deleteRecord('retiredLabels', id);
}

/** Deletes and returns the copy of a removed record, which the caller writes to `collection` again. */
export function takeRemovedRecord<C extends RestorableCollection>(
  transaction: RecordTransaction,
  collection: C,
  id: string | undefined,
): RecordTypes[C] | undefined {
  const entry = findRestorableEntry(transaction, collection, id);
  if (!entry) return undefined;
  deleteRemovedEntry(transaction, entry);
  return toRemovedRecord(collection, entry);
}

/** Writes `record`, which is absent from `collection`, after the removed records that it refers to. */
export function reinsertRecord<C extends RestorableCollection>(
  transaction: RecordTransaction,
  collection: C,
  record: RecordTypes[C],
  memberIds: readonly string[] = [],
): void {
  const rule = REMOVAL_RULES[collection];
  restoreRemovedRecords(transaction, rule.listReferences?.(record, transaction) ?? []);
  transaction.writeRecord(collection, { ...record, ...rule.resolveConflicts?.(transaction, record) });
  rule.completeRestoration?.(transaction, record, memberIds);
}

/**
 * Brings back what was removed with the record `ownerId`, except what refers to a record that was removed apart from
 * it. Tasks come last, and those beyond `MAX_DEPENDENT_COUNT` stay removed until they are named.
 */
export function restoreDependents(transaction: RecordTransaction, ownerId: string): void {
  const entries = transaction
    .queryRecords('removedRecords', 'ownerId', ownerId)
    .filter((entry) =>
      listEntryReferences(transaction, entry.collection, entry).every(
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
  const entry = findRestorableEntry(transaction, collection, id);
  if (!entry) return;
  // A dependent can return with its owner here.
  if (entry.ownerId) restoreRemovedRecords(transaction, listEntryReferences(transaction, collection, entry));
  const record = takeRemovedRecord(transaction, collection, id);
  if (!record) return;
  reinsertRecord(transaction, collection, record, entry.memberIds);
  if (!entry.ownerId && REMOVAL_RULES[collection].hasDependents) restoreDependents(transaction, id);
  if (collection === 'places') ensureJobProject(transaction, id);
}

export function restoreRemovedRecords(transaction: RecordTransaction, keys: readonly RecordKey[]): void {
  for (const key of keys) {
    const collection = RESTORABLE_COLLECTIONS.find((name) => name === key.collection);
    if (collection) restoreRemovedRecord(transaction, collection, key.id);
  }
}

/**
 * Returns whether the removed record `id` has a history, which an import must not replace with its row. An archived
 * record then returns as it was, and a merged tool stays part of its survivor.
 */
export function restoreUsedRecord(
  transaction: RecordTransaction,
  collection: RestorableCollection,
  id: string | undefined,
): boolean {
  const entry = transaction.getRecord('removedRecords', id);
  if (entry?.collection !== collection || !['archived', 'merged'].includes(entry.reason)) return false;
  restoreRemovedRecord(transaction, collection, entry.id);
  return true;
}
