import { isEqual, isPlainObject, mapValues, omit } from 'es-toolkit';

import { pickEditedFields, type Edit } from '@/domain/editedFields';
import type { BaseRecord, CollectionName, RecordFields, RecordReader } from '@/domain/records/types';

import type { OperationContext } from './context';
import { createFailure, OperationError, type Failure, type MessageParams } from './errors';
import type { RejectedLine } from './types';

type FieldChanges<C extends CollectionName> = Partial<RecordFields<C>>;

/** Returns the value of `field` as a message parameter: empty for none, JSON for an object, and a name for an ID. */
export function toFieldText(reader: RecordReader, field: string, value: unknown): string {
  if (isPlainObject(value)) return JSON.stringify(value);
  const text = [value ?? []].flat().join(', ');
  if (!field.endsWith('Id') || !text) return text;
  const record = reader.getRecord('places', text) ?? reader.getRecord('kits', text);
  return record?.name ?? reader.getRecord('users', text)?.displayName ?? text;
}

function createConflictFailure(
  reader: RecordReader,
  record: BaseRecord,
  field: string,
  params: MessageParams = {},
): Failure {
  const stamp = record.editStamps?.[field];
  const userName = reader.getRecord('users', stamp?.userId)?.displayName;
  return createFailure('changed_by_someone_else', {
    field,
    ...params,
    ...(stamp && userName && { userName, changedAt: stamp.at }),
  });
}

/** Lists, by field name, the edited fields in which `record` holds neither the seen value nor the new one. */
export function listEditConflicts(
  reader: RecordReader,
  record: BaseRecord,
  { seenValues = {}, ...values }: Edit<object>,
): RejectedLine[] {
  return Object.entries(pickEditedFields(values, seenValues)).flatMap(([field, value]) => {
    const storedValue: unknown = Reflect.get(record, field);
    if (!(field in seenValues) || isEqual(storedValue, seenValues[field]) || isEqual(storedValue, value))
      return [];
    const params = {
      storedValue: toFieldText(reader, field, storedValue),
      editedValue: toFieldText(reader, field, value),
    };
    return [{ id: field, error: createConflictFailure(reader, record, field, params) }];
  });
}

function stampFields(
  context: OperationContext,
  record: BaseRecord,
  changes: Record<string, unknown>,
): BaseRecord {
  const stamps = mapValues(changes, () => ({ userId: context.user.id, at: context.occurredAt }));
  return Object.keys(stamps).length > 0
    ? { ...record, editStamps: { ...record.editStamps, ...stamps } }
    : record;
}

/**
 * Applies `edit` to a record and returns the fields that it changed, for the handler to check. A field that
 * someone else has changed keeps their value and becomes a rejected line of the operation.
 */
export function applyEdit<C extends CollectionName>(
  context: OperationContext,
  collection: C,
  id: string,
  edit: Edit<FieldChanges<C>>,
): FieldChanges<C> {
  const record: BaseRecord = context.requireRecord(collection, id);
  const { seenValues, ...values }: Edit = edit;
  const conflicts = listEditConflicts(context, record, edit);
  const editedValues = omit(
    pickEditedFields(values, seenValues),
    conflicts.map((conflict) => conflict.id),
  );
  const changes = pickEditedFields(editedValues, record);
  context.editConflicts.push(...conflicts);
  context.writeRecord(collection, { ...stampFields(context, record, changes), ...changes });
  return changes as FieldChanges<C>;
}

/** As `applyEdit`, but a conflict throws, with `params` added. For a line, or for fields that only apply together. */
export function applyWholeEdit<C extends CollectionName>(
  context: OperationContext,
  collection: C,
  id: string,
  edit: Edit<FieldChanges<C>>,
  params?: MessageParams,
): FieldChanges<C> {
  const [conflict] = listEditConflicts(context, context.requireRecord(collection, id), edit);
  if (conflict) throw new OperationError(conflict.error.code, { ...conflict.error.params, ...params });
  return applyEdit(context, collection, id, edit);
}

/** Checks and stamps the replacement of a value that no single field holds, such as a photo. The caller writes it. */
export function registerDerivedEdit(
  context: OperationContext,
  collection: CollectionName,
  id: string,
  { field, seenValue, storedValue }: { field: string; seenValue: unknown; storedValue: unknown },
): void {
  const record = context.requireRecord(collection, id);
  if (seenValue !== undefined && seenValue !== storedValue) {
    const { code, params } = createConflictFailure(context, record, field);
    throw new OperationError(code, params);
  }
  context.writeRecord(collection, stampFields(context, record, { [field]: true }));
}
