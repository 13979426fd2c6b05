import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { EDIT_FIELDS, pickEditedFields } from '@/domain/editedFields';
import { applyEdit, registerDerivedEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { replacePhoto } from '@/domain/photos/photoEdits';
import type { RecordFields } from '@/domain/records/types';
import {
  createOptionalTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  noteSchema,
} from '@/domain/schemas';

export const MAX_COST_CENTS = 100_000_000_000;
export const MAX_EXTRA_FIELD_COUNT = 100;

/** What a tool without a record in `toolPurchases` has. */
export const BLANK_PURCHASE: RecordFields<'toolPurchases'> = {
  costCents: null,
  purchaseDate: null,
  vendor: null,
  warrantyEndDate: null,
  extraFields: [],
  photoUrl: null,
  pendingPhotos: [],
};

const extraFieldEditSchema = z.object({
  name: nameSchema,
  /** Blank removes the field. */
  value: noteSchema,
  seenValue: z.unknown().optional(),
});

/** An absent field keeps its value, and null clears it. */
export const purchaseEditSchema = z
  .object({
    costCents: z.int().min(0).max(MAX_COST_CENTS).nullable(),
    purchaseDate: calendarDateSchema.nullable(),
    vendor: createOptionalTextSchema(MAX_NAME_LENGTH),
    warrantyEndDate: calendarDateSchema.nullable(),
    /** Sets the fields that it names and keeps the others. */
    extraFields: z.array(extraFieldEditSchema).max(MAX_EXTRA_FIELD_COUNT),
    /** The receipt. */
    photoId: idSchema.nullable(),
    seenPhotoId: idSchema.nullable(),
  })
  .partial()
  .extend(EDIT_FIELDS);

export type PurchaseEdit = z.output<typeof purchaseEditSchema>;

function editExtraFields(
  context: OperationContext,
  toolId: string,
  edits: readonly z.output<typeof extraFieldEditSchema>[],
): void {
  const storedFields = context.requireRecord('toolPurchases', toolId).extraFields;
  const valuesByName = new Map(storedFields.map(({ name, value }) => [name, value]));
  for (const { name, value, seenValue } of edits) {
    const storedValue = valuesByName.get(name) ?? null;
    if (value === storedValue || value === seenValue) continue;
    registerDerivedEdit(context, 'toolPurchases', toolId, { field: 'extraFields', seenValue, storedValue });
    if (value) valuesByName.set(name, value);
    else valuesByName.delete(name);
  }
  if (valuesByName.size > MAX_EXTRA_FIELD_COUNT)
    throw new OperationError('too_many_extra_fields', { maximum: MAX_EXTRA_FIELD_COUNT });
  const extraFields = Array.from(valuesByName, ([name, value]) => ({ name, value }));
  applyEdit(context, 'toolPurchases', toolId, { extraFields });
}

/**
 * Applies `edit` to the office's record of a tool, which its first value creates. Inside `applyLines`, pass
 * `applyWholeEdit` as `applyFields`.
 */
export function writeToolPurchase(
  context: OperationContext,
  toolId: string,
  { extraFields = [], photoId, seenPhotoId, seenValues, ...values }: PurchaseEdit,
  applyFields: typeof applyEdit = applyEdit,
): void {
  if (context.getRecord('toolPurchases', toolId)) {
    applyFields(context, 'toolPurchases', toolId, { ...values, seenValues });
  } else {
    const fields = pickEditedFields(values, BLANK_PURCHASE);
    if (Object.keys(fields).length === 0 && !photoId && !extraFields.some(({ value }) => value)) return;
    context.setRecord('toolPurchases', { ...BLANK_PURCHASE, ...fields, id: toolId });
  }
  if (extraFields.length > 0) editExtraFields(context, toolId, extraFields);
  if (photoId !== undefined) replacePhoto(context, 'toolPurchases', toolId, photoId, seenPhotoId);
}
