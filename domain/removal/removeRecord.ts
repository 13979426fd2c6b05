import { omit } from 'es-toolkit';

import type { OperationContext } from '@/domain/operations/context';
import type { BaseRecord, RecordFields, RecordTypes } from '@/domain/records/types';
import { retiredLabels } from '@/domain/tools/collections';

import { listDependents } from './dependents';
import { REMOVAL_RULES } from './removalRules';
import type { RemovedRecord, RestorableCollection } from './types';

// A removed record is a tombstone in its collection and a copy in `removedRecords`. So it is hidden from every
// reader without a filter, leaves the phones, and can return under its ID with its labels.

/** How many dependents one operation removes or restores, so that it fits in a commit. */
export const MAX_DEPENDENT_COUNT = 200;

/** The collections whose records other records' history names. */
const NAMED_COLLECTIONS: readonly RestorableCollection[] = ['tools', 'items', 'bins', 'places', 'projects'];

type RemovalDetails = Partial<Pick<RecordFields<'removedRecords'>, 'reason' | 'memberIds' | 'merge'>>;

function removeOneRecord<C extends RestorableCollection>(
  context: OperationContext,
  collection: C,
  id: string,
  { reason = 'undone', memberIds = [], merge = null }: RemovalDetails,
  ownerId: string | null,
): void {
  const record = context.requireRecord(collection, id);
  const { sequenceNumber } = record;
  const fields = omit(record as BaseRecord, ['id', 'sequenceNumber']);
  const entry = { id, collection, removedAt: context.now };
  REMOVAL_RULES[collection].releaseRecord?.(context, record);
  context.setRecord('removedRecords', {
    ...entry,
    fields,
    reason,
    ownerId,
    memberIds,
    merge,
    removedByUserId: context.user.id,
  });
  if (reason !== 'undone' && NAMED_COLLECTIONS.includes(collection)) {
    const survivorId = merge?.survivorId ?? null;
    context.setRecord('archivedRecords', { ...entry, record: { ...fields, id }, survivorId });
  }
  // A scan of an archived tool must not offer to register it again.
  if (reason === 'archived' && collection === 'tools')
    context.setRecord('retiredLabels', { ...retiredLabels.schema.parse(record), id });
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
  details: RemovalDetails = {},
): void {
  const dependents = listDependents(context, { collection, id }, context.now);
  for (const dependent of dependents.slice(0, MAX_DEPENDENT_COUNT))
    removeOneRecord(context, dependent.collection, dependent.id, { reason: details.reason }, id);
  if (dependents.length <= MAX_DEPENDENT_COUNT) removeOneRecord(context, collection, id, details, null);
  if (context.company.lastRemovalAt !== context.now)
    context.updateRecord('companies', context.companyId, { lastRemovalAt: context.now });
}

/** Returns the record of `collection` that `entry` holds, with the defaults of fields that were added since. */
export function toRemovedRecord<C extends RestorableCollection>(
  collection: C,
  { id, fields }: Pick<RemovedRecord, 'id' | 'fields'>,
): RecordTypes[C] {
  return { ...fields, ...REMOVAL_RULES[collection].definition.schema.parse(fields), id } as RecordTypes[C];
}
