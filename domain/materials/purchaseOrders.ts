import { groupBy, partition, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import {
  applyLines,
  assertFreeTextAllowed,
  defineOperation,
  toRecordKeys,
} from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getOperationDate, getPriceCents } from '@/domain/prices/priceHistory';
import type { RecordReader } from '@/domain/records/types';
import { idSchema, nameSchema, noteSchema } from '@/domain/schemas';
import { foldText, sortByText } from '@/domain/text';

import { markOrdered, reorderQtySchema, toReorderReference } from './reorders';
import type { PurchaseOrder, Reorder } from './types';

export const MAX_ORDER_LINE_COUNT = 200;
const ORDER_COUNTER_ID = 'purchaseOrders';

/** The reorders of one supplier. `id` is the same for every spelling of its name. */
export interface SupplierGroup {
  id: string;
  supplier: string | null;
  reorders: Reorder[];
}

function toSupplierKey(supplier: string | null): string {
  return `supplier:${foldText(supplier ?? '').replace(/[\s.,]+/g, '')}`;
}

/** Groups `reorders` in the order of their suppliers' names. Those without a supplier come last. */
export function groupBySupplier(reader: RecordReader, reorders: readonly Reorder[]): SupplierGroup[] {
  const getSupplier = (reorder?: Reorder) => reader.getRecord('items', reorder?.itemId)?.supplier ?? null;
  const groups = Object.entries(groupBy(reorders, (reorder) => toSupplierKey(getSupplier(reorder)))).map(
    ([id, members]) => ({ id, supplier: getSupplier(members[0]), reorders: members }),
  );
  const sortedGroups = sortByText(groups, ({ supplier }) => supplier ?? '');
  return partition(sortedGroups, ({ supplier }) => supplier !== null).flat();
}

/** Returns the `placeOrder` payload for the first `MAX_ORDER_LINE_COUNT` reorders of a group. */
export function toOrderPayload({ supplier, reorders }: SupplierGroup) {
  const lines = reorders
    .slice(0, MAX_ORDER_LINE_COUNT)
    .map((reorder) => ({ ...toReorderReference(reorder), itemId: reorder.itemId, qty: reorder.qty }));
  return { supplier, lines };
}

/** Returns a text such as "PO-0012", or null until the server has stored `order`: a device's own number can differ. */
export function getOrderNumber({ number, sequenceNumber }: PurchaseOrder): string | null {
  return sequenceNumber === undefined ? null : `PO-${String(number).padStart(4, '0')}`;
}

function allocateOrderNumber(context: OperationContext): number {
  const lastNumber = (context.getRecord('orderCounters', ORDER_COUNTER_ID)?.lastNumber ?? 0) + 1;
  context.setRecord('orderCounters', { id: ORDER_COUNTER_ID, lastNumber });
  return lastNumber;
}

/** Marks drafts of one supplier as ordered, under the company's next order number. */
export const placeOrder = defineOperation({
  schema: z.object({
    supplier: nameSchema.nullable(),
    note: noteSchema,
    lines: z
      .array(reorderQtySchema.extend({ itemId: idSchema }))
      .min(1)
      .max(MAX_ORDER_LINE_COUNT)
      .refine(
        (lines) => uniqBy(lines, (line) => line.itemId).length === lines.length,
        'items must be distinct',
      ),
  }),
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: ({ lines }) => [
    ...toRecordKeys('orderCounters', [ORDER_COUNTER_ID]),
    ...lines.flatMap(({ reorderId, itemId }) => [
      ...toRecordKeys('reorders', [reorderId]),
      ...toRecordKeys('items', [itemId]),
      ...toRecordKeys('prices', [itemId]),
    ]),
  ],
  summarizePayload: ({ supplier }) => ({ receiverName: supplier ?? undefined }),
  applyPayload(context, { supplier, note, lines }) {
    assertFreeTextAllowed(context, note);
    const purchaseOrderId = context.createId('purchaseOrders');
    const orderDate = getOperationDate(context);
    const orderLines: PurchaseOrder['lines'] = [];
    const outcome = applyLines(
      context,
      lines,
      (line) => line.itemId,
      (line) => {
        const {
          id: itemId,
          name,
          sku,
          partNumber,
          unit,
          ...item
        } = context.requireRecord('items', line.itemId);
        if (toSupplierKey(item.supplier) !== toSupplierKey(supplier))
          throw new OperationError('supplier_changed', { itemName: name });
        markOrdered(context, line, purchaseOrderId);
        const unitCostCents = getPriceCents(context, itemId, orderDate);
        orderLines.push({ itemId, name, sku, partNumber, unit, qty: line.qty, unitCostCents });
      },
    );
    const [firstLine] = orderLines;
    if (!firstLine) return outcome;
    context.createRecord(
      'purchaseOrders',
      {
        number: allocateOrderNumber(context),
        supplier: context.requireRecord('items', firstLine.itemId).supplier,
        note,
        lines: orderLines,
        currency: context.company.currency,
        orderDate,
        userId: context.user.id,
        at: context.now,
      },
      0,
    );
    return outcome;
  },
});
