import { z } from 'zod';

import { EDIT_FIELDS } from '@/domain/editedFields';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema } from '@/domain/schemas';

import { formatAmount } from './formatAmount';
import { addQuantities, positiveQuantitySchema, subtractQuantities } from './quantity';
import { findOpenReorder, getItemTotal, isLowStock } from './stockLevels';
import type { Quantity, Reorder } from './types';

/** Names a reorder as the user's phone showed it. */
const reorderReferenceSchema = z.object({
  reorderId: idSchema,
  itemId: idSchema.nullish(),
  isSeenAsDraft: z.boolean().nullish(),
});

type ReorderReference = z.output<typeof reorderReferenceSchema>;

export function toReorderReference({ id, itemId, state }: Reorder): ReorderReference {
  return { reorderId: id, itemId, isSeenAsDraft: state === 'draft' };
}

/**
 * A draft that a phone made offline can be absent on the server, or its derived ID can be that of another
 * item's draft. The item's open reorder then stands for it.
 */
export function resolveReorder(
  context: OperationContext,
  { reorderId, itemId }: ReorderReference,
): Reorder | undefined {
  const reorder = context.getRecord('reorders', reorderId);
  return itemId && reorder?.itemId !== itemId ? findOpenReorder(context, itemId) : reorder;
}

function createDraft(context: OperationContext, itemId: string, qty: Quantity): Reorder {
  return context.createRecord('reorders', {
    itemId,
    openItemId: itemId,
    qty,
    receivedQty: 0,
    state: 'draft',
    createdAt: context.now,
    closedAt: null,
  });
}

function closeReorder(context: OperationContext, reorderId: string, state: 'received' | 'discarded'): void {
  context.updateRecord('reorders', reorderId, { state, openItemId: null, closedAt: context.now });
}

/** Drafts a reorder if the item's total is below its minimum and it has no open reorder. */
export function draftReorderIfLow(context: OperationContext, itemId: string, { notifies = true } = {}): void {
  const total = getItemTotal(context, itemId);
  const item = context.requireRecord('items', itemId);
  if (!isLowStock(item, total) || findOpenReorder(context, itemId)) return;
  // An item without a reorder quantity is restocked to its minimum.
  const reorder = createDraft(context, itemId, item.reorderQty || subtractQuantities(item.minQty, total));
  if (!notifies) return;
  notifyUsers(context, listRoleRecipientIds(context, 'warehouse'), {
    kind: 'reorder_drafted',
    targetType: 'reorders',
    targetId: reorder.id,
    params: { itemName: item.name, total, unit: item.unit },
  });
}

/** Credits a delivery to `reorder`. A short delivery leaves it open for the remainder. */
export function creditDelivery(context: OperationContext, reorder: Reorder, qty: Quantity): void {
  const receivedQty = addQuantities(reorder.receivedQty, qty);
  context.updateRecord('reorders', reorder.id, { receivedQty });
  if (receivedQty >= reorder.qty) closeReorder(context, reorder.id, 'received');
}

/** Takes a delivery back from `reorder`. If that had closed it, it reopens, unless the item was ordered again. */
export function revertDelivery(context: OperationContext, reorder: Reorder, qty: Quantity): void {
  const { id, itemId } = reorder;
  const receivedQty = subtractQuantities(reorder.receivedQty, qty);
  context.updateRecord('reorders', id, { receivedQty });
  if (reorder.state !== 'received' || receivedQty >= reorder.qty) return;
  const nextReorder = findOpenReorder(context, itemId);
  if (nextReorder?.state === 'ordered') return;
  if (nextReorder) closeReorder(context, nextReorder.id, 'discarded');
  context.updateRecord('reorders', id, { state: 'ordered', openItemId: itemId, closedAt: null });
}

function requireOpenReorder(reorder: Reorder | undefined, { requiresDraft = true } = {}): Reorder {
  if (!reorder) throw new OperationError('not_found', { collection: 'reorders' });
  if (reorder.closedAt !== null) throw new OperationError('reorder_closed');
  if (requiresDraft && reorder.state !== 'draft') throw new OperationError('reorder_already_ordered');
  return reorder;
}

const reorderQtySchema = reorderReferenceSchema.extend({ qty: positiveQuantitySchema });

const reorderOperationDefaults = {
  roles: ['warehouse'] as const,
  isAllowedInDemo: true,
  listReads: ({ reorderId, itemId }: ReorderReference) => [
    ...toRecordKeys('reorders', [reorderId]),
    ...toRecordKeys('items', [itemId]),
  ],
};

export const setReorderQty = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderQtySchema.extend(EDIT_FIELDS),
  applyPayload(context, { qty, seenValues, ...reference }) {
    const { id, editStamps } = requireOpenReorder(resolveReorder(context, reference));
    // The server can draft another quantity than an offline phone did, and that is nobody's edit.
    applyEdit(context, 'reorders', id, { qty, seenValues: editStamps?.qty && seenValues });
  },
});

/** `qty` is what the user ordered, which a concurrent edit of the draft must not change. */
export const markReorderOrdered = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderQtySchema,
  summarizePayload: ({ qty, itemId }, reader) => ({
    amount: formatAmount(qty, reader.getRecord('items', itemId)),
  }),
  applyPayload(context, { qty, ...reference }) {
    let reorder = resolveReorder(context, reference);
    // The supplier has the order, so it is recorded even if the server never found the item low.
    if (reference.itemId)
      reorder ??= createDraft(context, context.requireRecord('items', reference.itemId).id, qty);
    context.updateRecord('reorders', requireOpenReorder(reorder).id, { qty, state: 'ordered' });
  },
});

export const discardReorder = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderReferenceSchema,
  applyPayload(context, reference) {
    const reorder = resolveReorder(context, reference);
    if (!reorder && reference.itemId) return;
    const { id } = requireOpenReorder(reorder, { requiresDraft: !!reference.isSeenAsDraft });
    closeReorder(context, id, 'discarded');
  },
});
