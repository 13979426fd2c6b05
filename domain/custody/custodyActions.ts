import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { getRootPlace } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import type { Tool } from '@/domain/tools/types';

import {
  canCancelLine,
  canDecideLine,
  canUndoLine,
  getToolRequestError,
  getTransferError,
  getUnusableToolError,
  isReceiver,
} from './custodyChecks';
import type { TransferLine } from './types';

/** In ascending order of prominence. */
const CUSTODY_ACTIONS = [
  'undo',
  'cancel',
  'checkIn',
  'return',
  'request',
  'transfer',
  'reject',
  'accept',
] as const;
export type CustodyAction = (typeof CUSTODY_ACTIONS)[number];
export type MoveAction = Extract<CustodyAction, 'transfer' | 'return' | 'checkIn'>;

/** Returns the pending line of `tool` or, without one, the line that `user` can still undo. */
export function findActionableLine(reader: RecordReader, user: User, tool: Tool): TransferLine | undefined {
  return (
    reader.getRecord('transferLines', tool.pendingLineId) ??
    reader.queryRecords('transferLines', 'toolId', tool.id).find((line) => canUndoLine(user, line, tool))
  );
}

/** Returns whom a move by `userId` takes `tool` from, and the line that it cancels. A pending return has neither. */
export function getMoveEffects(
  reader: RecordReader,
  userId: string,
  tool: Tool,
): { holder?: User; cancelledLine?: TransferLine } {
  const pendingLine = reader.getRecord('transferLines', tool.pendingLineId);
  if (pendingLine?.toType === 'warehouse') return {};
  const holder = reader.getRecord('users', getResponsibleUserId(reader, tool));
  return { holder: holder?.id === userId ? undefined : holder, cancelledLine: pendingLine };
}

/** Returns why `action` cannot move `tool`, whatever the destination, or null. */
export function getMoveError(
  reader: RecordReader,
  user: User,
  tool: Tool,
  action: MoveAction,
): ErrorCode | null {
  if (action === 'checkIn') return getUnusableToolError(tool);
  const transferError = getTransferError(reader, user, tool, null);
  if (transferError) return transferError;
  if (action === 'transfer') return tool.isDamaged ? 'tool_damaged' : null;
  const isInWarehouse =
    !tool.holderUserId && getRootPlace(reader, tool.expectedPlaceId)?.type === 'warehouse';
  return isInWarehouse ? 'already_there' : null;
}

/** Lists what `user` is offered on the card of `tool`. The last action is the main one. */
export function listCustodyActions(reader: RecordReader, user: User, tool: Tool): CustodyAction[] {
  const line = findActionableLine(reader, user, tool);
  const isPending = line?.state === 'pending';
  const canMove = (action: MoveAction) => !getMoveError(reader, user, tool, action);
  const isWarehouseUser = hasRole(user, 'warehouse');
  const isOffered: Record<CustodyAction, boolean> = {
    undo: line?.state === 'accepted',
    // A receiver rejects instead, which gives the sender a reason.
    cancel: isPending && canCancelLine(user, line) && !isReceiver(user, line),
    checkIn: isWarehouseUser && canMove('checkIn'),
    return: !isWarehouseUser && canMove('return'),
    request: !getToolRequestError(reader, user, tool),
    transfer: canMove('transfer'),
    reject: isPending && canDecideLine(user, line),
    accept: isPending && canDecideLine(user, line),
  };
  return CUSTODY_ACTIONS.filter((action) => isOffered[action]);
}
