import { z } from 'zod';

import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { NotificationContent } from '@/domain/notifications/types';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys, type PayloadSummary } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordKey, RecordReader } from '@/domain/records/types';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { addBin, binDetailsSchema } from './catalog';
import { formatAmount } from './formatAmount';
import { positiveQuantitySchema } from './quantity';
import { creditDelivery, draftReorderIfLow, resolveReorder } from './reorders';
import { recordMove } from './stockLedger';
import type { Bin, Quantity, StockMove } from './types';

/** Names a bin and the count of it that the user's phone knew. */
const binReferenceSchema = z.object({ binId: idSchema, seenCountedAt: z.number().nullish() });
/** A quantity above `seenBalance` is refused. One that is above only the actual balance is clamped. */
const sourceSchema = binReferenceSchema.extend({ seenBalance: z.number().min(0) });
/** An existing bin, or the place and label code of a new one. */
const destinationSchema = z.union([
  binReferenceSchema,
  binDetailsSchema.pick({ placeId: true, qrCode: true }),
]);

type BinReference = z.output<typeof binReferenceSchema>;
type StockSource = z.output<typeof sourceSchema>;
export type StockDestination = z.output<typeof destinationSchema>;

interface Movement extends Pick<StockMove, 'kind' | 'itemId' | 'qty'> {
  source?: StockSource;
  destination?: BinReference;
  projectId?: string | null;
}

export function toBinReference(bin: Bin): BinReference {
  return { binId: bin.id, seenCountedAt: bin.countedAt };
}

export function toStockSource(bin: Bin): StockSource {
  return { ...toBinReference(bin), seenBalance: bin.balance };
}

/** A count that the phone already knew precedes the move, whatever the phone's clock says. */
function isIncludedInCount(context: OperationContext, { binId, seenCountedAt }: BinReference): boolean {
  const { countedAt } = context.requireRecord('bins', binId);
  return countedAt !== null && countedAt !== seenCountedAt && context.occurredAt < countedAt;
}

function notifyOfClamp(context: OperationContext, bin: Bin, requestedQty: Quantity): void {
  const recipientIds = [...listRoleRecipientIds(context, 'warehouse'), context.user.id];
  const placeName = getPlaceLabel(context, bin.placeId);
  const { name: itemName, unit } = context.requireRecord('items', bin.itemId);
  const content: NotificationContent = {
    kind: 'stock_clamped',
    targetType: 'bins',
    targetId: bin.id,
    params: { itemName, unit, placeName, requestedQty, balance: bin.balance },
  };
  notifyUsers(context, recipientIds, content, { includesActor: true });
}

/** Returns how much of `qty` can leave `source`. */
function releaseStock(context: OperationContext, source: StockSource, qty: Quantity): Quantity {
  const bin = context.requireRecord('bins', source.binId);
  if (qty > source.seenBalance) {
    const { unit } = context.requireRecord('items', bin.itemId);
    throw new OperationError('quantity_exceeds_balance', { balance: source.seenBalance, unit });
  }
  if (isIncludedInCount(context, source)) {
    recordMove(context, { kind: 'adjust', itemId: bin.itemId, toBinId: bin.id, qty });
    return qty;
  }
  if (qty > bin.balance) notifyOfClamp(context, bin, qty);
  return Math.min(qty, bin.balance);
}

/** Records a move. In a bin that was counted after it occurred, an `adjust` offsets it. */
function applyMovement(context: OperationContext, movement: Movement): void {
  const { kind, itemId, source, destination } = movement;
  const qty = source ? releaseStock(context, source, movement.qty) : movement.qty;
  recordMove(context, {
    kind,
    itemId,
    qty,
    requestedQty: movement.qty,
    fromBinId: source?.binId ?? null,
    toBinId: destination?.binId ?? null,
    projectId: movement.projectId ?? null,
  });
  if (destination && qty > 0 && isIncludedInCount(context, destination)) {
    recordMove(context, { kind: 'adjust', itemId, fromBinId: destination.binId, qty });
  }
  draftReorderIfLow(context, itemId);
}

function resolveDestination(context: OperationContext, itemId: string, to: StockDestination): BinReference {
  if (!('binId' in to)) return toBinReference(addBin(context, { ...to, itemId, balance: 0 }));
  if (context.requireRecord('bins', to.binId).itemId !== itemId) {
    throw new OperationError('bin_holds_other_item');
  }
  return to;
}

function listDestinationReads(to: StockDestination): RecordKey[] {
  return 'binId' in to ? toRecordKeys('bins', [to.binId]) : toRecordKeys('places', [to.placeId]);
}

function summarizeMovement(
  reader: RecordReader,
  itemId: string | undefined,
  qty: Quantity,
  to?: StockDestination,
): PayloadSummary {
  const placeId = to && ('binId' in to ? reader.getRecord('bins', to.binId) : to)?.placeId;
  return {
    amount: formatAmount(qty, reader.getRecord('items', itemId)),
    receiverName: placeId && getPlaceLabel(reader, placeId),
  };
}

export const takeStock = defineOperation({
  schema: sourceSchema.extend({ qty: positiveQuantitySchema, projectId: idSchema.nullish() }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ binId, projectId }) => [
    ...toRecordKeys('bins', [binId]),
    ...toRecordKeys('projects', [projectId]),
  ],
  summarizePayload: ({ binId, qty }, reader) =>
    summarizeMovement(reader, reader.getRecord('bins', binId)?.itemId, qty),
  applyPayload(context, { qty, projectId, ...source }) {
    const { itemId } = context.requireRecord('bins', source.binId);
    if (projectId) context.requireRecord('projects', projectId);
    applyMovement(context, { kind: 'take', itemId, qty, source, projectId });
  },
});

export const receiveStock = defineOperation({
  schema: z.object({
    itemId: idSchema,
    qty: positiveQuantitySchema,
    to: destinationSchema,
    reorderId: idSchema.nullish(),
  }),
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: ({ itemId, to, reorderId }) => [
    ...toRecordKeys('items', [itemId]),
    ...toRecordKeys('reorders', [reorderId]),
    ...listDestinationReads(to),
  ],
  summarizePayload: ({ itemId, qty, to }, reader) => summarizeMovement(reader, itemId, qty, to),
  applyPayload(context, { itemId, qty, to, reorderId }) {
    const destination = resolveDestination(context, itemId, to);
    // The goods arrived, so they are received even if someone else has closed the reorder.
    const reorder = reorderId ? resolveReorder(context, { reorderId, itemId }) : undefined;
    if (reorder?.state === 'ordered' && reorder.itemId === itemId) creditDelivery(context, reorder, qty);
    applyMovement(context, { kind: 'receive', itemId, qty, destination });
  },
});

export const moveStock = defineOperation({
  schema: z.object({ from: sourceSchema, to: destinationSchema, qty: positiveQuantitySchema }),
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: ({ from, to }) => [...toRecordKeys('bins', [from.binId]), ...listDestinationReads(to)],
  summarizePayload: ({ from, qty, to }, reader) =>
    summarizeMovement(reader, reader.getRecord('bins', from.binId)?.itemId, qty, to),
  applyPayload(context, { from, to, qty }) {
    const { itemId } = context.requireRecord('bins', from.binId);
    const destination = resolveDestination(context, itemId, to);
    if (destination.binId === from.binId) throw new OperationError('same_bin');
    applyMovement(context, { kind: 'move', itemId, qty, source: from, destination });
  },
});
