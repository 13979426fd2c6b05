import type { OperationContext } from '@/domain/operations/context';
import type { RecordFields } from '@/domain/records/types';

import { addQuantities } from './quantity';
import type { Quantity, StockMove } from './types';

type MoveFields = Pick<StockMove, 'kind' | 'itemId' | 'qty'> & Partial<RecordFields<'stockMoves'>>;

function changeBalance(context: OperationContext, binId: string, move: StockMove, change: Quantity): void {
  const bin = context.requireRecord('bins', binId);
  context.updateRecord('bins', binId, {
    balance: addQuantities(bin.balance, change),
    changedAt: Math.max(bin.changedAt ?? 0, move.occurredAt),
  });
}

/** The only writer of balances, so a bin's balance always equals its moves in minus its moves out. */
export function recordMove(context: OperationContext, fields: MoveFields): void {
  const requestedQty = fields.requestedQty ?? fields.qty;
  const move = context.createRecord('stockMoves', {
    fromBinId: null,
    toBinId: null,
    projectId: null,
    requestedQty,
    adjustFlag: fields.qty < requestedQty,
    userId: context.user.id,
    clientId: context.clientId,
    occurredAt: context.occurredAt,
    at: context.now,
    ...fields,
  });
  if (move.fromBinId) changeBalance(context, move.fromBinId, move, -move.qty);
  if (move.toBinId) changeBalance(context, move.toBinId, move, move.qty);
}
