import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { FIELD_ROLES, hasRole } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { applyMovement, type MovementEndpoint } from './applyMovement';
import { formatAmount } from './formatAmount';
import { revertDelivery } from './reorders';
import { isCountedSince } from './stockLevels';
import type { StockMove } from './types';

/** Returns why `user` cannot reverse `move`, or null. */
export function getReversalError(move: StockMove, user: User): ErrorCode | null {
  if (move.userId !== user.id && !hasRole(user, 'warehouse')) return 'permission_denied';
  if (move.kind === 'adjust' || move.reversedMoveId) return 'move_not_reversible';
  return move.reversalMoveId ? 'move_already_reversed' : null;
}

function toEndpoint(
  context: OperationContext,
  move: StockMove,
  binId: string | null,
): MovementEndpoint | undefined {
  return binId ? { binId, isCounted: isCountedSince(context.requireRecord('bins', binId), move) } : undefined;
}

/** Records that a move did not happen, by a move of the same kind in the opposite direction. */
export const reverseStockMove = defineOperation({
  schema: z.object({ moveId: idSchema }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ moveId }) => toRecordKeys('stockMoves', [moveId]),
  summarizePayload({ moveId }, reader) {
    const move = reader.getRecord('stockMoves', moveId);
    return { amount: move && formatAmount(move.requestedQty, reader.getRecord('items', move.itemId)) };
  },
  applyPayload(context, { moveId }) {
    const move = context.requireRecord('stockMoves', moveId);
    const errorCode = getReversalError(move, context.user);
    if (errorCode) throw new OperationError(errorCode);
    const { kind, itemId, qty, projectId, reorderId } = move;
    const reorder = context.getRecord('reorders', reorderId);
    if (reorder) revertDelivery(context, reorder, qty);
    const reversal = applyMovement(context, {
      kind,
      itemId,
      qty,
      projectId,
      reversedMoveId: moveId,
      source: toEndpoint(context, move, move.toBinId),
      destination: toEndpoint(context, move, move.fromBinId),
    });
    context.updateRecord('stockMoves', moveId, { reversalMoveId: reversal.id });
  },
});
