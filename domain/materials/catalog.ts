import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { requireStoragePlace } from '@/domain/places/repairShops';
import type { RecordFields } from '@/domain/records/types';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema, MAX_NAME_LENGTH, nameSchema, typedTextSchema } from '@/domain/schemas';
import { assertLabelCodeUnused } from '@/domain/tools/toolCodes';

import { quantitySchema } from './quantity';
import { reconcileDraft } from './reorders';
import { recordMove } from './stockLedger';
import type { Bin } from './types';

export const MAX_SKU_LENGTH = 64;
const MAX_UNIT_LENGTH = 20;

/** Blank text parses to null. An absent field stays absent, so that an edit without it erases nothing. */
function createClearableTextSchema(maxLength: number) {
  return typedTextSchema
    .max(maxLength)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

/** The fields that a person types, shared by the forms, the import and the server. */
export const itemDetailsSchema = z.object({
  sku: typedTextSchema.min(1).max(MAX_SKU_LENGTH),
  name: nameSchema,
  unit: typedTextSchema.min(1).max(MAX_UNIT_LENGTH),
  minQty: quantitySchema,
  reorderQty: quantitySchema,
  supplier: createClearableTextSchema(MAX_NAME_LENGTH),
  partNumber: createClearableTextSchema(MAX_SKU_LENGTH),
  barcode: createClearableTextSchema(MAX_SKU_LENGTH),
});

export type ItemDetails = z.output<typeof itemDetailsSchema>;

export const binDetailsSchema = z.object({
  itemId: idSchema,
  placeId: idSchema,
  qrCode: labelCodeSchema,
  balance: quantitySchema,
});

export function createItemFields(details: ItemDetails): RecordFields<'items'> {
  const { supplier = null, partNumber = null, barcode = null } = details;
  return { ...details, supplier, partNumber, barcode, skuKey: normalizeCode(details.sku) };
}

/** Creates a bin without checking its references, and records its opening balance as an `adjust` move. */
export function insertBin(
  context: OperationContext,
  { balance, ...fields }: z.output<typeof binDetailsSchema>,
  index?: number,
): Bin {
  const { id } = context.createRecord(
    'bins',
    { ...fields, balance: 0, countedAt: null, changedAt: null },
    index,
  );
  if (balance > 0) recordMove(context, { kind: 'adjust', itemId: fields.itemId, toBinId: id, qty: balance });
  return context.requireRecord('bins', id);
}

/** Creates a bin of an existing item and place, with a code that no other label has. */
export function addBin(context: OperationContext, details: z.output<typeof binDetailsSchema>): Bin {
  assertFreeTextAllowed(context, details.qrCode);
  assertLabelCodeUnused(context, details.qrCode);
  requireStoragePlace(context, details.placeId);
  context.requireRecord('items', details.itemId);
  return insertBin(context, details);
}

export function assertSkuAvailable(context: OperationContext, sku: string, itemId?: string): void {
  const owner = context.queryRecords('items', 'skuKey', normalizeCode(sku)).find(({ id }) => id !== itemId);
  if (owner) throw new OperationError('sku_taken', { sku, itemName: owner.name });
}

export const createItem = defineOperation({
  schema: itemDetailsSchema,
  roles: CATALOG_ROLES,
  listReads: () => [],
  applyPayload(context, details) {
    assertSkuAvailable(context, details.sku);
    context.createRecord('items', createItemFields(details));
  },
});

export const updateItem = defineOperation({
  schema: itemDetailsSchema.partial().extend({ ...EDIT_FIELDS, itemId: idSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ itemId }) => toRecordKeys('items', [itemId]),
  applyPayload(context, { itemId, ...edit }) {
    const { sku, minQty } = applyEdit(context, 'items', itemId, edit);
    if (sku) {
      assertSkuAvailable(context, sku, itemId);
      context.updateRecord('items', itemId, { skuKey: normalizeCode(sku) });
    }
    if (minQty !== undefined) reconcileDraft(context, itemId);
  },
});

export const createBin = defineOperation({
  schema: binDetailsSchema,
  roles: CATALOG_ROLES,
  listReads: ({ itemId, placeId }) => [
    ...toRecordKeys('items', [itemId]),
    ...toRecordKeys('places', [placeId]),
  ],
  applyPayload(context, details) {
    addBin(context, details);
    reconcileDraft(context, details.itemId);
  },
});

/** Relocates a bin with its contents. Its balance changes only through moves and counts. */
export const updateBin = defineOperation({
  schema: z.object({ ...EDIT_FIELDS, binId: idSchema, placeId: idSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ binId, placeId }) => [...toRecordKeys('bins', [binId]), ...toRecordKeys('places', [placeId])],
  applyPayload(context, { binId, ...edit }) {
    requireStoragePlace(context, edit.placeId);
    applyEdit(context, 'bins', binId, edit);
  },
});
