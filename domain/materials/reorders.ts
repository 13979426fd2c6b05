import { z } from 'zod';

import { EDIT_FIELDS, type Edit } from '@/domain/editedFields';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema } from '@/domain/schemas';

import { formatAmount } from './formatAmount';
import {
  addQuantities,
  positiveQuantitySchema,
  positiveQuantityTextSchema,
  subtractQuantities,
} from './quantity';
import { findOpenReorder, getItemTotal, isAutomaticDraft, isLowStock } from './stockLevels';
import type { Quantity, Reorder } from './types';

/** Names a reorder as the user's phone showed it. */
const reorderReferenceSchema = z.object({
  reorderId: idSchema,
  itemId: idSchema.nullish(),
  isSeenAsDraft: z.boolean().nullish(),
});

export const reorderQtySchema = reorderReferenceSchema.extend({ qty: positiveQuantitySchema });
export const reorderFormSchema = z.object({ itemId: idSchema, qty: positiveQuantityTextSchema });

type ReorderReference = z.output<typeof reorderReferenceSchema>;
type ReorderLine = z.output<typeof reorderQtySchema>;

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

function createDraft(context: OperationContext, itemId: string, qty: Quantity, isEdited: boolean): Reorder {
  return context.createRecord('reorders', {
    itemId,
    openItemId: itemId,
    qty,
    receivedQty: 0,
    state: 'draft',
    isEdited,
    purchaseOrderId: null,
    createdAt: context.now,
    closedAt: null,
  });
}

function closeReorder(context: OperationContext, reorderId: string, state: 'received' | 'discarded'): void {
  context.updateRecord('reorders', reorderId, { state, openItemId: null, closedAt: context.now });
}

/** Unlike a discarded draft, a deleted one can still be edited or ordered by a phone that was offline. */
function deleteDraft(context: OperationContext, reorderId: string): void {
  // A tombstone keeps its fields, and a query for the open reorder must not read it.
  closeReorder(context, reorderId, 'discarded');
  context.deleteRecord('reorders', reorderId);
}

/** Drafts a reorder for an item below its minimum that has no open one, and deletes the automatic draft of any other. */
export function reconcileDraft(context: OperationContext, itemId: string, { notifies = true } = {}): void {
  const total = getItemTotal(context, itemId);
  const item = context.requireRecord('items', itemId);
  const openReorder = findOpenReorder(context, itemId);
  const isLow = isLowStock(item, total);
  if (!isLow && openReorder && isAutomaticDraft(openReorder, item)) deleteDraft(context, openReorder.id);
  if (!isLow || openReorder) return;
  // An item without a reorder quantity is restocked to its minimum.
  const reorder = createDraft(
    context,
    itemId,
    item.reorderQty || subtractQuantities(item.minQty, total),
    false,
  );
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

/** As `resolveReorder`, but drafts `qty` if the server has no reorder, because a person has decided to order. */
function resolveOrCreateReorder(
  context: OperationContext,
  { qty, ...reference }: ReorderLine,
): Reorder | undefined {
  const { itemId } = reference;
  const reorder = resolveReorder(context, reference);
  return reorder || !itemId
    ? reorder
    : createDraft(context, context.requireRecord('items', itemId).id, qty, true);
}

function requireOpenReorder(reorder: Reorder | undefined, { requiresDraft = true } = {}): Reorder {
  if (!reorder) throw new OperationError('not_found', { collection: 'reorders' });
  if (reorder.closedAt !== null) throw new OperationError('reorder_closed');
  if (requiresDraft && reorder.state !== 'draft') throw new OperationError('reorder_already_ordered');
  return reorder;
}

/** `line.qty` is what the user ordered, which a concurrent edit of the draft must not change. */
export function markOrdered(
  context: OperationContext,
  line: ReorderLine,
  purchaseOrderId: string | null,
): void {
  const { id } = requireOpenReorder(resolveOrCreateReorder(context, line));
  context.updateRecord('reorders', id, { qty: line.qty, state: 'ordered', purchaseOrderId });
}

function editDraftQty(context: OperationContext, reorderId: string, edit: Edit<{ qty: Quantity }>): void {
  applyEdit(context, 'reorders', reorderId, edit);
  context.updateRecord('reorders', reorderId, { isEdited: true });
}

const reorderOperationDefaults = {
  roles: ['warehouse'] as const,
  isAllowedInDemo: true,
  listReads: ({ reorderId, itemId }: ReorderReference) => [
    ...toRecordKeys('reorders', [reorderId]),
    ...toRecordKeys('items', [itemId]),
  ],
};

/** Drafts a reorder whatever the item's stock. It takes over a draft that the server made meanwhile. */
export const addReorder = defineOperation({
  ...reorderOperationDefaults,
  schema: z.object({ itemId: idSchema, qty: positiveQuantitySchema }),
  listReads: ({ itemId }) => toRecordKeys('items', [itemId]),
  applyPayload(context, { itemId, qty }) {
    const item = context.requireRecord('items', itemId);
    const reorder = findOpenReorder(context, itemId);
    if (!reorder) createDraft(context, itemId, qty, true);
    else if (isAutomaticDraft(reorder, item)) editDraftQty(context, reorder.id, { qty });
    else throw new OperationError('reorder_exists', { itemName: item.name });
  },
});

export const setReorderQty = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderQtySchema.extend(EDIT_FIELDS),
  applyPayload(context, { seenValues, ...line }) {
    const { id, isEdited } = requireOpenReorder(resolveOrCreateReorder(context, line));
    // The server can draft another quantity than an offline phone did, and that is nobody's edit.
    editDraftQty(context, id, { qty: line.qty, seenValues: isEdited ? seenValues : undefined });
  },
});

export const markReorderOrdered = defineOperation({
  ...reorderOperationDefaults,
  schema: reorderQtySchema,
  summarizePayload: ({ qty, itemId }, reader) => ({
    amount: formatAmount(qty, reader.getRecord('items', itemId)),
  }),
  applyPayload: (context, line) => markOrdered(context, line, null),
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
