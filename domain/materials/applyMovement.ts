import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { NotificationContent } from '@/domain/notifications/types';
import type { OperationContext } from '@/domain/operations/context';
import { getPlaceLabel } from '@/domain/places/placeTree';

import { reconcileDraft } from './reorders';
import { recordMove } from './stockLedger';
import type { MaterialNotificationKind, StockMove } from './types';

/** A phone can reverse a move before it syncs, so its ID must not depend on the offsets that the server adds. */
const MOVE_ID_INDEX = 0;

export interface MovementEndpoint {
  binId: string;
  /** The bin's latest count already reflects the movement, so its balance must not change. */
  isCounted: boolean;
}

type Movement = Pick<StockMove, 'kind' | 'itemId' | 'qty'> &
  Partial<Pick<StockMove, 'projectId' | 'reorderId' | 'takenAt' | 'reversedMoveId'>> & {
    source?: MovementEndpoint;
    destination?: MovementEndpoint;
  };

function getClampKind({ reversedMoveId, toBinId }: StockMove): MaterialNotificationKind {
  if (reversedMoveId) return 'stock_reversal_clamped';
  return toBinId ? 'stock_move_clamped' : 'stock_clamped';
}

function notifyOfClamp(context: OperationContext, move: StockMove, sourceBinId: string): void {
  const getPlaceName = (binId: string) =>
    getPlaceLabel(context, context.requireRecord('bins', binId).placeId);
  const recipientIds = [...listRoleRecipientIds(context, 'warehouse'), context.user.id];
  const { name: itemName, unit } = context.requireRecord('items', move.itemId);
  const content: NotificationContent = {
    kind: getClampKind(move),
    targetType: 'bins',
    targetId: sourceBinId,
    params: {
      itemName,
      unit,
      placeName: getPlaceName(sourceBinId),
      requestedQty: move.requestedQty,
      balance: move.qty,
      ...(move.toBinId && { destinationName: getPlaceName(move.toBinId) }),
    },
  };
  notifyUsers(context, recipientIds, content, { includesActor: true });
}

/** Records a move, clamped to the balance of `source`. In a bin with `isCounted`, an `adjust` offsets it. */
export function applyMovement(
  context: OperationContext,
  { source, destination, qty: requestedQty, ...fields }: Movement,
): StockMove {
  const { itemId } = fields;
  if (source?.isCounted)
    recordMove(
      context,
      { kind: 'adjust', itemId, toBinId: source.binId, qty: requestedQty },
      MOVE_ID_INDEX + 1,
    );
  const qty = Math.min(requestedQty, source ? context.requireRecord('bins', source.binId).balance : Infinity);
  const move = recordMove(
    context,
    { ...fields, qty, requestedQty, fromBinId: source?.binId ?? null, toBinId: destination?.binId ?? null },
    MOVE_ID_INDEX,
  );
  if (destination?.isCounted && qty > 0)
    recordMove(context, { kind: 'adjust', itemId, fromBinId: destination.binId, qty });
  if (source && move.adjustFlag) notifyOfClamp(context, move, source.binId);
  reconcileDraft(context, itemId);
  return move;
}
