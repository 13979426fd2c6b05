import { unionBy } from 'es-toolkit';
import { z } from 'zod';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import { EDIT_FIELDS } from '@/domain/editedFields';
import {
  assertSkuAvailable,
  binDetailsSchema,
  createItemFields,
  insertBin,
  itemDetailsSchema,
} from '@/domain/materials/catalog';
import { subtractQuantities } from '@/domain/materials/quantity';
import { reconcileDraft } from '@/domain/materials/reorders';
import { recordMove } from '@/domain/materials/stockLedger';
import type { Bin } from '@/domain/materials/types';
import { applyWholeEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { requireStoragePlace } from '@/domain/places/repairShops';
import { priceCentsSchema } from '@/domain/prices/amounts';
import { setPrice } from '@/domain/prices/priceHistory';
import { reclaimLabelCode } from '@/domain/removal/removalRules';
import { restoreUsedRecord, takeRemovedRecord } from '@/domain/removal/restoreRecord';
import { idSchema, MAX_NOTE_LENGTH, nameSchema, typedTextSchema } from '@/domain/schemas';
import { assertLabelCodeUnused } from '@/domain/tools/toolCodes';
import { MAX_EXTRA_FIELD_COUNT } from '@/domain/tools/toolPurchases';

import { defineImport, type LinePosition } from './defineImport';
import { createOrigin, markImportedEdits, rowMemorySchema, updateOrigin } from './origins';

export const MAX_ITEM_LINE_COUNT = 500;
export const MAX_BINS_PER_LINE = 1000;

const binSchema = binDetailsSchema.omit({ itemId: true }).extend({
  /** The removed bin whose ID and label the new one takes. */
  removedId: idSchema.optional(),
  memory: rowMemorySchema.optional(),
});
const sharedFieldsSchema = z.object({
  bins: z.array(binSchema).max(MAX_BINS_PER_LINE),
  /** Sets the fields that it names and keeps the others. */
  extraFields: z
    .array(z.object({ name: nameSchema, value: typedTextSchema.max(MAX_NOTE_LENGTH) }))
    .max(MAX_EXTRA_FIELD_COUNT)
    .default([]),
  /** The other columns that a field has taken over. */
  removedExtraNames: z.array(nameSchema).max(MAX_EXTRA_FIELD_COUNT).default([]),
  /** Applies from the day of the import. Null keeps the stored one. */
  unitCostCents: priceCentsSchema.nullable().default(null),
  memory: rowMemorySchema.optional(),
});
const itemUpdateSchema = sharedFieldsSchema.extend({
  itemId: idSchema,
  changes: itemDetailsSchema.partial().extend(EDIT_FIELDS),
  /** The existing bins whose rows have changed. */
  matchedBins: z
    .array(z.object({ binId: idSchema, memory: rowMemorySchema }))
    .max(MAX_BINS_PER_LINE)
    .default([]),
});
const newItemSchema = sharedFieldsSchema.extend({
  details: itemDetailsSchema,
  removedId: idSchema.optional(),
});

export type ItemImportLine = z.input<typeof itemUpdateSchema | typeof newItemSchema>;

/** Returns the ID of the item that an earlier run of the same line created, or of a new one. */
function createItemOnce(
  context: OperationContext,
  { details, removedId, memory }: z.output<typeof newItemSchema>,
  { index, importId }: LinePosition,
): string {
  const [item] = context.queryRecords('items', 'skuKey', normalizeCode(details.sku));
  if (item?.name === details.name && item.unit === details.unit) return item.id;
  assertSkuAvailable(context, details.sku);
  if (removedId && restoreUsedRecord(context, 'items', removedId)) return removedId;
  const removedItem = takeRemovedRecord(context, 'items', removedId);
  const id = removedItem?.id ?? context.createId('items', index);
  context.writeRecord('items', { ...createItemFields(details), id });
  for (const collection of ['itemExtras', 'prices'] as const)
    if (removedItem && context.getRecord(collection, id)) context.deleteRecord(collection, id);
  createOrigin(context, 'items', id, { ...memory, importId }, { isNewId: !removedItem });
  return id;
}

function updateItem(context: OperationContext, line: z.output<typeof itemUpdateSchema>): string {
  const { itemId } = line;
  const { sku } = applyWholeEdit(context, 'items', itemId, line.changes);
  if (sku) {
    assertSkuAvailable(context, sku, itemId);
    context.updateRecord('items', itemId, { skuKey: normalizeCode(sku) });
  }
  markImportedEdits(context, 'items', itemId);
  if (line.memory) updateOrigin(context, 'items', itemId, line.memory);
  for (const { binId, memory } of line.matchedBins)
    if (context.getRecord('bins', binId)) updateOrigin(context, 'bins', binId, memory);
  return itemId;
}

function updateOfficeRecords(
  context: OperationContext,
  id: string,
  { unitCostCents, removedExtraNames, ...line }: z.output<typeof sharedFieldsSchema>,
): void {
  if (unitCostCents !== null) {
    setPrice(context, { collection: 'items', id }, unitCostCents);
    markImportedEdits(context, 'prices', id);
  }
  if (line.extraFields.length + removedExtraNames.length === 0) return;
  const storedFields = context.getRecord('itemExtras', id)?.extraFields ?? [];
  const keptFields = storedFields.filter(({ name }) => !removedExtraNames.includes(name));
  const extraFields = unionBy(line.extraFields, keptFields, ({ name }) => name);
  if (extraFields.length > MAX_EXTRA_FIELD_COUNT)
    throw new OperationError('too_many_extra_fields', { maximum: MAX_EXTRA_FIELD_COUNT });
  context.setRecord('itemExtras', { id, extraFields });
}

/** The bin still has its earlier opening balance in the ledger, so only the difference is booked. */
function reopenBin(
  context: OperationContext,
  bin: Bin,
  { placeId, balance }: z.output<typeof binSchema>,
): void {
  context.setRecord('bins', { ...bin, placeId, qrCode: reclaimLabelCode(context, bin.qrCode) });
  const change = subtractQuantities(balance, bin.balance);
  const direction = change > 0 ? { toBinId: bin.id } : { fromBinId: bin.id };
  if (change !== 0)
    recordMove(context, { kind: 'adjust', itemId: bin.itemId, qty: Math.abs(change), ...direction });
}

function createBin(
  context: OperationContext,
  itemId: string,
  { removedId, memory, ...details }: z.output<typeof binSchema>,
  { index, importId }: LinePosition,
): void {
  if (restoreUsedRecord(context, 'bins', removedId)) return;
  const removedBin = takeRemovedRecord(context, 'bins', removedId);
  if (removedBin && removedBin.itemId !== itemId)
    throw new OperationError('not_found', { collection: 'bins' });
  if (removedBin) reopenBin(context, removedBin, details);
  else assertLabelCodeUnused(context, details.qrCode);
  const { id } = removedBin ?? insertBin(context, { ...details, itemId }, index);
  createOrigin(context, 'bins', id, { ...memory, importId }, { isNewId: !removedBin });
}

/** Creates or updates items, and adds a bin only where the item has none, so no balance is ever overwritten. */
export const importItems = defineImport({
  lineSchema: z.union([itemUpdateSchema, newItemSchema]),
  maxLineCount: MAX_ITEM_LINE_COUNT,
  listLineReads: (line) => [
    ...toRecordKeys('items', 'itemId' in line ? [line.itemId] : []),
    ...toRecordKeys(
      'places',
      line.bins.map((bin) => bin.placeId),
    ),
  ],
  applyLine(context, line, position) {
    for (const { placeId } of line.bins) requireStoragePlace(context, placeId);
    const itemId = 'itemId' in line ? updateItem(context, line) : createItemOnce(context, line, position);
    const stockedPlaceIds = new Set(context.queryRecords('bins', 'itemId', itemId).map((bin) => bin.placeId));
    line.bins.forEach((bin, binIndex) => {
      if (stockedPlaceIds.has(bin.placeId) || context.getRecord('bins', bin.removedId)) return;
      stockedPlaceIds.add(bin.placeId);
      createBin(context, itemId, bin, { ...position, index: position.index * MAX_BINS_PER_LINE + binIndex });
    });
    updateOfficeRecords(context, itemId, line);
    reconcileDraft(context, itemId, { notifies: false });
  },
});
