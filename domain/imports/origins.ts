import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import type { BaseRecord, CollectionName, RecordFields } from '@/domain/records/types';

import type { ImportedCollection } from './types';

export const MAX_CELL_HASHES_LENGTH = 1800;
const MAX_ROW_KEY_LENGTH = 400;

/** What the console asks to remember of a row. Only the console interprets it. */
export const rowMemorySchema = z.object({
  rowKey: z.string().max(MAX_ROW_KEY_LENGTH).nullable().default(null),
  cellHashes: z.string().max(MAX_CELL_HASHES_LENGTH),
  unitGroupKey: z.string().max(MAX_ROW_KEY_LENGTH).nullable().default(null),
});

type OriginFields = Partial<RecordFields<'importOrigins'>>;

/** Records that an import has just created a record. `isNewId` spares the server a read. */
export function createOrigin(
  context: OperationContext,
  collection: ImportedCollection,
  id: string,
  fields: OriginFields,
  { isNewId = false } = {},
): void {
  const blankFields = { importId: null, rowKey: null, cellHashes: '', unitGroupKey: null, aliasCount: 0 };
  const origin = { ...blankFields, id, collection, at: context.occurredAt, ...fields };
  if (isNewId) context.writeRecord('importOrigins', origin);
  else context.setRecord('importOrigins', origin);
}

/** Remembers the row of a record that existed before this import. */
export function updateOrigin(
  context: OperationContext,
  collection: ImportedCollection,
  id: string,
  fields: OriginFields,
): void {
  createOrigin(context, collection, id, { ...context.getRecord('importOrigins', id), ...fields });
}

/** Marks the edits that this operation has made to a record as those of an import, which do not count as use. */
export function markImportedEdits(context: OperationContext, collection: CollectionName, id: string): void {
  const record: BaseRecord | undefined = context.getRecord(collection, id);
  if (!record?.editStamps) return;
  const editStamps = mapValues(record.editStamps, (stamp) =>
    stamp?.at === context.occurredAt && stamp.userId === context.user.id
      ? { ...stamp, isImport: true }
      : stamp,
  );
  context.writeRecord(collection, { ...record, editStamps });
}

export function isEditedByHand(record: BaseRecord | undefined): boolean {
  return Object.values(record?.editStamps ?? {}).some((stamp) => !stamp?.isImport);
}
