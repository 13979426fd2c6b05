import { range } from 'es-toolkit';

import type { OperationContext } from '@/domain/operations/context';
import type { RecordFields, RecordReader, Timestamp } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';

import { addQuantities } from './quantity';
import { listBinMoves } from './stockLevels';
import type { Bin, Quantity, StockMove } from './types';

const WEEK_MS = 7 * DAY_MS;
/** Bounds the number of queries. A longer interval reads the bin's whole history instead. */
const MAX_QUERIED_WEEK_COUNT = 30;

type MoveFields = Pick<StockMove, 'kind' | 'itemId' | 'qty'> & Partial<RecordFields<'stockMoves'>>;

function getWeekIndex(time: Timestamp): number {
  return Math.floor(time / WEEK_MS);
}

function getItemWeekKey(itemId: string, weekIndex: number): string {
  return `${itemId}/${weekIndex}`;
}

/** Lists the moves into and out of `bin` that occurred after `time`. */
export function listMovesAfter(reader: RecordReader, bin: Bin, time: Timestamp): StockMove[] {
  if (bin.changedAt === null || bin.changedAt <= time) return [];
  const weekIndexes = range(getWeekIndex(time), getWeekIndex(bin.changedAt) + 1);
  const moves =
    weekIndexes.length > MAX_QUERIED_WEEK_COUNT
      ? listBinMoves(reader, bin.id)
      : weekIndexes.flatMap((weekIndex) =>
          reader.queryRecords('stockMoves', 'itemWeekKey', getItemWeekKey(bin.itemId, weekIndex)),
        );
  return moves.filter((move) => move.occurredAt > time && [move.fromBinId, move.toBinId].includes(bin.id));
}

function changeBalance(context: OperationContext, binId: string, move: StockMove, change: Quantity): void {
  const bin = context.requireRecord('bins', binId);
  context.updateRecord('bins', binId, {
    balance: addQuantities(bin.balance, change),
    changedAt: Math.max(bin.changedAt ?? 0, move.occurredAt),
  });
}

/** The only writer of balances, so a bin's balance always equals its moves in minus its moves out. */
export function recordMove(context: OperationContext, fields: MoveFields, index?: number): StockMove {
  const requestedQty = fields.requestedQty ?? fields.qty;
  const move = context.createRecord(
    'stockMoves',
    {
      itemWeekKey: getItemWeekKey(fields.itemId, getWeekIndex(fields.occurredAt ?? context.occurredAt)),
      fromBinId: null,
      toBinId: null,
      projectId: null,
      reorderId: null,
      takenAt: null,
      reversedMoveId: null,
      reversalMoveId: null,
      requestedQty,
      adjustFlag: fields.qty < requestedQty,
      userId: context.user.id,
      clientId: context.clientId,
      occurredAt: context.occurredAt,
      at: context.now,
      ...fields,
    },
    index,
  );
  if (move.fromBinId) changeBalance(context, move.fromBinId, move, -move.qty);
  if (move.toBinId) changeBalance(context, move.toBinId, move, move.qty);
  return move;
}
