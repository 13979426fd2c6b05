import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys, type PayloadSummary } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordKey, RecordReader } from '@/domain/records/types';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { applyMovement, type MovementEndpoint } from './applyMovement';
import { addBin, binDetailsSchema } from './catalog';
import { formatAmount } from './formatAmount';
import { positiveQuantitySchema } from './quantity';
import { creditDelivery, resolveReorder } from './reorders';
import type { Bin, Quantity } from './types';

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

export function toBinReference(bin: Bin): BinReference {
  return { binId: bin.id, seenCountedAt: bin.countedAt };
}

export function toStockSource(bin: Bin): StockSource {
  return { ...toBinReference(bin), seenBalance: bin.balance };
}

/** A count that the phone already knew precedes the move, whatever the phone's clock says. */
function toEndpoint(context: OperationContext, { binId, seenCountedAt }: BinReference): MovementEndpoint {
  const { countedAt } = context.requireRecord('bins', binId);
  return {
    binId,
    isCounted: countedAt !== null && countedAt !== seenCountedAt && context.occurredAt < countedAt,
  };
}

function resolveSource(
  context: OperationContext,
  itemId: string,
  from: StockSource,
  qty: Quantity,
): MovementEndpoint {
  if (qty > from.seenBalance) {
    const { unit } = context.requireRecord('items', itemId);
    throw new OperationError('quantity_exceeds_balance', { balance: from.seenBalance, unit });
  }
  return toEndpoint(context, from);
}

function resolveDestination(
  context: OperationContext,
  itemId: string,
  to: StockDestination,
): MovementEndpoint {
  if (!('binId' in to)) return { binId: addBin(context, { ...to, itemId, balance: 0 }).id, isCounted: false };
  if (context.requireRecord('bins', to.binId).itemId !== itemId) {
    throw new OperationError('bin_holds_other_item');
  }
  return toEndpoint(context, to);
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

const projectMoveSchema = binReferenceSchema.extend({
  qty: positiveQuantitySchema,
  projectId: idSchema.nullish(),
});

type ProjectMove = z.output<typeof projectMoveSchema>;

const projectMoveDefaults = {
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ binId, projectId }: ProjectMove) => [
    ...toRecordKeys('bins', [binId]),
    ...toRecordKeys('projects', [projectId]),
  ],
  summarizePayload: ({ binId, qty }: ProjectMove, reader: RecordReader) =>
    summarizeMovement(reader, reader.getRecord('bins', binId)?.itemId, qty),
};

export const takeStock = defineOperation({
  ...projectMoveDefaults,
  schema: projectMoveSchema.extend(sourceSchema.shape),
  applyPayload(context, { qty, projectId = null, ...from }) {
    const { itemId } = context.requireRecord('bins', from.binId);
    if (projectId) context.requireRecord('projects', projectId);
    const source = resolveSource(context, itemId, from, qty);
    applyMovement(context, { kind: 'take', itemId, qty, source, projectId });
  },
});

/** Puts leftovers of a project into a bin. */
export const returnStock = defineOperation({
  ...projectMoveDefaults,
  schema: projectMoveSchema.extend({ lastTakeId: idSchema.nullish() }),
  applyPayload(context, { qty, projectId = null, lastTakeId, ...to }) {
    const { itemId } = context.requireRecord('bins', to.binId);
    if (projectId) context.requireRecord('projects', projectId);
    const take = context.getRecord('stockMoves', lastTakeId);
    const takenAt = take?.itemId === itemId && take.projectId === projectId ? take.occurredAt : null;
    const destination = toEndpoint(context, to);
    applyMovement(context, { kind: 'return', itemId, qty, destination, projectId, takenAt });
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
    const isCredited = reorder?.state === 'ordered';
    if (isCredited) creditDelivery(context, reorder, qty);
    applyMovement(context, {
      kind: 'receive',
      itemId,
      qty,
      destination,
      reorderId: isCredited ? reorder.id : null,
    });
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
    const source = resolveSource(context, itemId, from, qty);
    applyMovement(context, { kind: 'move', itemId, qty, source, destination });
  },
});
