import { z } from 'zod';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { binDetailsSchema, createItemFields, insertBin, itemDetailsSchema } from '@/domain/materials/catalog';
import { draftReorderIfLow } from '@/domain/materials/reorders';
import type { Item } from '@/domain/materials/types';
import { applyWholeEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema } from '@/domain/schemas';
import { assertLabelCodeUnused } from '@/domain/tools/toolCodes';

import { defineImport } from './defineImport';

export const MAX_ITEM_LINE_COUNT = 500;
export const MAX_BINS_PER_LINE = 1000;

const binsSchema = z.array(binDetailsSchema.omit({ itemId: true })).max(MAX_BINS_PER_LINE);
const lineSchema = z.union([
  z.object({
    itemId: idSchema,
    changes: itemDetailsSchema.omit({ sku: true }).partial().extend(EDIT_FIELDS),
    bins: binsSchema,
  }),
  z.object({ details: itemDetailsSchema, bins: binsSchema }),
]);

export type ItemImportLine = z.input<typeof lineSchema>;

/** Returns the item that an earlier run of the same line created, or a new one. */
function createItemOnce(
  context: OperationContext,
  details: z.output<typeof itemDetailsSchema>,
  index: number,
): Item {
  const [item] = context.queryRecords('items', 'skuKey', normalizeCode(details.sku));
  if (item && (item.name !== details.name || item.unit !== details.unit))
    throw new OperationError('sku_taken', { sku: details.sku, itemName: item.name });
  return item ?? context.createRecord('items', createItemFields(details), index);
}

/** Creates or updates items, and adds a bin only where the item has none, so no balance is ever overwritten. */
export const importItems = defineImport({
  lineSchema,
  maxLineCount: MAX_ITEM_LINE_COUNT,
  listLineReads: (line) => [
    ...toRecordKeys('items', 'itemId' in line ? [line.itemId] : []),
    ...toRecordKeys(
      'places',
      line.bins.map((bin) => bin.placeId),
    ),
  ],
  applyLine(context, line, lineIndex) {
    for (const { placeId } of line.bins) context.requireRecord('places', placeId);
    if ('itemId' in line) applyWholeEdit(context, 'items', line.itemId, line.changes);
    const itemId = 'itemId' in line ? line.itemId : createItemOnce(context, line.details, lineIndex).id;
    const stockedPlaceIds = new Set(context.queryRecords('bins', 'itemId', itemId).map((bin) => bin.placeId));
    line.bins.forEach((bin, binIndex) => {
      if (stockedPlaceIds.has(bin.placeId)) return;
      stockedPlaceIds.add(bin.placeId);
      assertLabelCodeUnused(context, bin.qrCode);
      insertBin(context, { ...bin, itemId }, lineIndex * MAX_BINS_PER_LINE + binIndex);
    });
    draftReorderIfLow(context, itemId, { notifies: false });
  },
});
