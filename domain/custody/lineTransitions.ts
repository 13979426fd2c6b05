import type { OperationContext } from '@/domain/operations/context';
import type { RecordKey, Timestamp } from '@/domain/records/types';
import { getSeenAtPlaceChanges, recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool, ToolStatus } from '@/domain/tools/types';

import { changeCustody } from './custodyState';
import type { ToolNotifier } from './ToolNotifier';
import type { Destination, RejectReason, TransferLine } from './types';

export function getTransferTarget(line: TransferLine): RecordKey {
  return { collection: 'transfers', id: line.transferId };
}

export function getDestinationEventFields({ toType, toId }: Destination) {
  return toType === 'person' ? { toUserId: toId } : { placeId: toId };
}

/** Returns the status of an undamaged tool that is neither in transit, missing nor retired. */
export function getUsableStatus(holderUserId: string | null): ToolStatus {
  return holderUserId ? 'in_use' : 'available';
}

/** Returns the custody of `tool` once it is at `destination`. */
export function getArrivalChanges(
  tool: Tool,
  { toType, toId }: Destination,
  arrivedAt: Timestamp,
): Partial<Tool> {
  if (toType === 'person') return { status: 'in_use', holderUserId: toId, expectedPlaceId: null };
  const warehouseStatus = tool.isDamaged ? 'damaged' : 'available';
  return {
    status: toType === 'warehouse' ? warehouseStatus : 'in_use',
    holderUserId: null,
    expectedPlaceId: toId,
    ...getSeenAtPlaceChanges(tool, toId, arrivedAt),
  };
}

export function closeLine(
  context: OperationContext,
  line: TransferLine,
  state: TransferLine['state'],
  reason?: RejectReason,
): void {
  context.updateRecord('transferLines', line.id, {
    state,
    reasonCode: reason?.reasonCode ?? null,
    reason: reason?.note ?? null,
    decidedAt: context.now,
    decidedByUserId: context.user.id,
  });
}

function listPartyUserIds(line: TransferLine): (string | null)[] {
  return [line.fromUserId, line.receiverUserId, line.previousHolderUserId];
}

function restorePreviousCustody(context: OperationContext, line: TransferLine, tool: Tool): void {
  const wasRepairedInTransit = line.previousStatus === 'damaged' && !tool.isDamaged;
  changeCustody(context, tool.id, {
    status: wasRepairedInTransit ? getUsableStatus(line.previousHolderUserId) : line.previousStatus,
    holderUserId: line.previousHolderUserId,
    expectedPlaceId: line.previousExpectedPlaceId,
  });
}

export function acceptLine(
  context: OperationContext,
  line: TransferLine,
  tool: Tool,
  notifier: ToolNotifier,
): void {
  closeLine(context, line, 'accepted');
  changeCustody(context, tool.id, getArrivalChanges(tool, line, context.occurredAt));
  recordToolEvent(context, tool.id, 'accept', getDestinationEventFields(line));
  notifier.addTool([line.fromUserId, line.receiverUserId], 'transfer_accepted', tool, {
    target: getTransferTarget(line),
  });
}

export function rejectLine(
  context: OperationContext,
  line: TransferLine,
  tool: Tool,
  notifier: ToolNotifier,
  reason: RejectReason,
): void {
  closeLine(context, line, 'rejected', reason);
  restorePreviousCustody(context, line, tool);
  recordToolEvent(context, tool.id, 'reject', {
    ...getDestinationEventFields(line),
    reasonCode: reason.reasonCode,
    note: reason.note,
  });
  notifier.addTool(listPartyUserIds(line), 'transfer_rejected', tool, {
    target: getTransferTarget(line),
    params: { reasonCode: reason.reasonCode, note: reason.note ?? '' },
  });
}

export function cancelLine(
  context: OperationContext,
  line: TransferLine,
  tool: Tool,
  notifier: ToolNotifier,
): void {
  closeLine(context, line, 'cancelled');
  restorePreviousCustody(context, line, tool);
  recordToolEvent(context, tool.id, 'cancel', getDestinationEventFields(line));
  notifier.addTool(listPartyUserIds(line), 'transfer_cancelled', tool, { target: getTransferTarget(line) });
}

/** Cancels a line that was accepted at once, and withdraws the sighting that its acceptance recorded. */
export function undoLine(
  context: OperationContext,
  line: TransferLine,
  tool: Tool,
  notifier: ToolNotifier,
): void {
  cancelLine(context, line, tool, notifier);
  if (tool.lastSeenPlaceId === line.toId && tool.lastSeenPlaceAt === tool.custodyChangedAt)
    context.updateRecord('tools', tool.id, { lastSeenPlaceId: null, lastSeenPlaceAt: null });
}

/** Cancels the pending line of `tool`, if it has one. */
export function cancelPendingLine(context: OperationContext, tool: Tool, notifier: ToolNotifier): void {
  const line = context.getRecord('transferLines', tool.pendingLineId);
  if (line) cancelLine(context, line, tool, notifier);
}
