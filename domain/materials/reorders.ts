import { z } from 'zod';

import { listUserIdsWithRole, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema } from '@/domain/schemas';

import { addQuantities, positiveQuantitySchema, subtractQuantities } from './quantity';
import { findOpenReorder, getItemTotal, isLowStock } from './stockLevels';
import type { Quantity, Reorder } from './types';

/** Drafts a reorder if the item's total is below its minimum and it has no open reorder. */
export function draftReorderIfLow(context: OperationContext, itemId: string, { notifies = true } = {}): void {
  const total = getItemTotal(context, itemId);
  const item = context.requireRecord('items', itemId);
  if (!isLowStock(item, total) || findOpenReorder(context, itemId)) return;
  const reorder = context.createRecord('reorders', {
    itemId,
    // An item without a reorder quantity is restocked to its minimum.
    qty: item.reorderQty || subtractQuantities(item.minQty, total),
    receivedQty: 0,
    state: 'draft',
    createdAt: context.now,
    closedAt: null,
  });
  if (!notifies) return;
  notifyUsers(context, listUserIdsWithRole(context, 'warehouse'), {
    kind: 'reorder_drafted',
    targetType: 'reorders',
    targetId: reorder.id,
    params: { itemName: item.name, total, unit: item.unit },
  });
}

/** Credits a delivery to `reorder`. A short delivery leaves it open for the remainder. */
export function creditDelivery(context: OperationContext, reorder: Reorder, qty: Quantity): void {
  const receivedQty = addQuantities(reorder.receivedQty, qty);
  context.updateRecord('reorders', reorder.id, {
    receivedQty,
    ...(receivedQty >= reorder.qty && { state: 'received', closedAt: context.now }),
  });
}

function requireOpenReorder(context: OperationContext, reorderId: string): Reorder {
  const reorder = context.requireRecord('reorders', reorderId);
  if (reorder.closedAt !== null) throw new OperationError('reorder_closed');
  return reorder;
}

function updateDraft(context: OperationContext, reorderId: string, changes: Partial<Reorder>): void {
  if (requireOpenReorder(context, reorderId).state !== 'draft') {
    throw new OperationError('reorder_already_ordered');
  }
  context.updateRecord('reorders', reorderId, changes);
}

const reorderIdSchema = z.object({ reorderId: idSchema });
const reorderQtySchema = reorderIdSchema.extend({ qty: positiveQuantitySchema });

const reorderOperationDefaults = {
  roles: ['warehouse'] as const,
  isAllowedInDemo: true,
  listReads: ({ reorderId }: { reorderId: string }) => toRecordKeys('reorders', [reorderId]),
};

export const setReorderQty = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderQtySchema,
  applyPayload: (context, { reorderId, qty }) => updateDraft(context, reorderId, { qty }),
});

/** `qty` is what the user ordered, which a concurrent edit of the draft must not change. */
export const markReorderOrdered = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderQtySchema,
  applyPayload: (context, { reorderId, qty }) => updateDraft(context, reorderId, { qty, state: 'ordered' }),
});

export const discardReorder = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderIdSchema,
  applyPayload(context, { reorderId }) {
    requireOpenReorder(context, reorderId);
    context.updateRecord('reorders', reorderId, { state: 'discarded', closedAt: context.now });
  },
});
