import { maxBy } from 'es-toolkit';

import { sumQuantities } from './quantity';
import { isPhysicalMove } from './stockLevels';
import type { Quantity, StockMove } from './types';

/**
 * Returns the signed quantity that `move` charges to its project. It is what the user entered, because a clamp
 * corrects only the bin's balance. A reversed move and its reversal both charge 0, so the correction holds in
 * every period and at every price.
 */
export function getProjectQuantity(move: StockMove): Quantity {
  if (!isPhysicalMove(move)) return 0;
  if (move.kind === 'take') return move.requestedQty;
  return move.kind === 'return' ? -move.requestedQty : 0;
}

/** Returns what a project has taken of an item and not returned, and its latest take. */
export function getProjectUsage(itemMoves: readonly StockMove[], projectId: string) {
  const moves = itemMoves.filter((move) => move.projectId === projectId);
  const takes = moves.filter((move) => getProjectQuantity(move) > 0);
  return {
    netQty: Math.max(0, sumQuantities(moves.map(getProjectQuantity))),
    lastTakeId: maxBy(takes, (move) => move.occurredAt)?.id,
  };
}
