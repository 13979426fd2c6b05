import type { OperationContext } from '@/domain/operations/context';
import type { RecordKey, RecordReader, Timestamp } from '@/domain/records/types';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { getSeenAtPlaceChanges, recordToolEvent } from '@/domain/tools/toolRecords';
import { isIssued } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import { changeCustody } from './custodyState';
import { markDamaged, notifyOfDamage } from './damage';
import { removeSentTool } from './sentTools';
import type { ToolNotifier } from './ToolNotifier';
import type { Destination, LoanTerms, RejectReason, TransferLine } from './types';

export function getTransferTarget(line: TransferLine): RecordKey {
  return { collection: 'transfers', id: line.transferId };
}

export function getDestinationEventFields({ toType, toId }: Destination) {
  return toType === 'person' ? { toUserId: toId } : { placeId: toId };
}

/** Returns the custody of `tool` once it is at `destination`. */
export function getArrivalChanges(
  tool: Tool,
  { toType, toId, jobsitePlaceId = null, dueDate }: Destination & Partial<LoanTerms>,
  arrivedAt: Timestamp,
): Partial<Tool> {
  const location =
    toType === 'person'
      ? { holderUserId: toId, expectedPlaceId: jobsitePlaceId }
      : { holderUserId: null, expectedPlaceId: toId, ...getSeenAtPlaceChanges(tool, toId, arrivedAt) };
  return { ...location, dueDate: dueDate ?? tool.dueDate };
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
  if (state !== 'accepted') removeSentTool(context, line);
}

function listPartyUserIds(reader: RecordReader, line: TransferLine, restoredTool: Tool): (string | null)[] {
  return [line.fromUserId, line.receiverUserId, getResponsibleUserId(reader, restoredTool)];
}

function restorePreviousCustody(context: OperationContext, line: TransferLine): Tool {
  const changes = {
    status: line.previousStatus,
    holderUserId: line.previousHolderUserId,
    expectedPlaceId: line.previousExpectedPlaceId,
  };
  return changeCustody(context, line.toolId, changes, line.previousMovedAt);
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
  const restoredTool = restorePreviousCustody(context, line);
  recordToolEvent(context, tool.id, 'reject', {
    ...getDestinationEventFields(line),
    reasonCode: reason.reasonCode,
    note: reason.note,
  });
  notifier.addTool(listPartyUserIds(context, line, restoredTool), 'transfer_rejected', tool, {
    target: getTransferTarget(line),
    params: { reasonCode: reason.reasonCode, note: reason.note ?? '' },
  });
  if (reason.reasonCode !== 'arrived_damaged') return;
  markDamaged(context, tool.id, [context.user.id]);
  notifyOfDamage(context, recordToolEvent(context, tool.id, 'damaged', reason), notifier);
}

export function cancelLine(
  context: OperationContext,
  line: TransferLine,
  tool: Tool,
  notifier: ToolNotifier,
): void {
  closeLine(context, line, 'cancelled');
  const restoredTool = restorePreviousCustody(context, line);
  recordToolEvent(context, tool.id, 'cancel', getDestinationEventFields(line));
  notifier.addTool(listPartyUserIds(context, line, restoredTool), 'transfer_cancelled', tool, {
    target: getTransferTarget(line),
  });
}

/** Cancels a line that was accepted at once, and withdraws the sighting that its acceptance recorded. */
export function undoLine(
  context: OperationContext,
  line: TransferLine,
  tool: Tool,
  notifier: ToolNotifier,
): void {
  cancelLine(context, line, tool, notifier);
  // A date that the line only carried along stays as it is, because it may have been extended since.
  if (line.dueDate || !line.previousDueDate || line.toType === 'warehouse')
    context.updateRecord('tools', tool.id, {
      dueDate: isIssued(context, context.requireRecord('tools', tool.id)) ? line.previousDueDate : null,
    });
  if (tool.lastSeenPlaceId === line.toId && tool.lastSeenPlaceAt === tool.custodyChangedAt)
    context.updateRecord('tools', tool.id, { lastSeenPlaceId: null, lastSeenPlaceAt: null });
}

/** Cancels the pending line of `tool`, if it has one. */
export function cancelPendingLine(context: OperationContext, tool: Tool, notifier: ToolNotifier): void {
  const line = context.getRecord('transferLines', tool.pendingLineId);
  if (line) cancelLine(context, line, tool, notifier);
}
