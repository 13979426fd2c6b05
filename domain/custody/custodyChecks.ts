import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { getRootPlace } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import { canHoldTools, hasRole } from '@/domain/roles';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import type { DeferredDecision, Destination, LineAddress, TransferLine } from './types';

// A function named `get…Error` returns why the action is refused, or null. Screens and handlers share them.

/** Returns whether nothing but damage reports has changed `tool` since the operation `custodyOperationId`. */
export function isCustodyCurrent(tool: Tool, custodyOperationId: string): boolean {
  return (
    tool.custodyOperationId === custodyOperationId || tool.preDamageOperationIds.includes(custodyOperationId)
  );
}

export function canMoveTool(reader: RecordReader, user: User, tool: Tool): boolean {
  return (
    hasRole(user, 'foreman', 'warehouse') ||
    (hasRole(user, 'crew') && getResponsibleUserId(reader, tool) === user.id)
  );
}

export function getUnusableToolError(tool: Tool): ErrorCode | null {
  if (tool.status === 'retired') return 'tool_retired';
  return tool.status === 'missing' ? 'tool_missing' : null;
}

export function getDestinationError(
  reader: RecordReader,
  user: User,
  { toType, toId }: Destination,
): ErrorCode | null {
  if (toType !== 'person') return getRootPlace(reader, toId)?.type === toType ? null : 'invalid_destination';
  if (!canHoldTools(reader.getRecord('users', toId))) return 'receiver_unavailable';
  return toId === user.id && !hasRole(user, 'foreman', 'warehouse') ? 'self_transfer_denied' : null;
}

/** Lists deferred decisions. All callers share one query, which the server then loads once per batch. */
export function listWaitingDecisions(
  reader: RecordReader,
  { userId, transferId }: { userId?: string; transferId?: string },
): DeferredDecision[] {
  return reader
    .queryRecords('deferredDecisions', 'state', 'waiting')
    .filter((decision) => !userId || decision.userId === userId)
    .filter((decision) => !transferId || decision.transferId === transferId);
}

/** A deferred decision stops blocking its author once they have taken the tool through another transfer. */
export function findBlockingDecision(
  reader: RecordReader,
  user: User,
  tool: Tool,
): DeferredDecision | undefined {
  // Reporting damage is not taking the tool.
  const takenByUserId =
    tool.preDamageOperationIds.length > 0 ? getResponsibleUserId(reader, tool) : tool.custodyChangedByUserId;
  const ownChangeAt = takenByUserId === user.id ? tool.custodyChangedAt : 0;
  return listWaitingDecisions(reader, { userId: user.id }).find(
    (decision) => decision.occurredAt >= ownChangeAt && decision.toolIds.includes(tool.id),
  );
}

function getImmovableToolError(reader: RecordReader, user: User, tool: Tool): ErrorCode | null {
  if (tool.status === 'in_transit') return 'already_in_transit';
  if (isAtRepairShop(reader, tool)) return 'tool_at_shop';
  return getUnusableToolError(tool) ?? (findBlockingDecision(reader, user, tool) ? 'handover_waiting' : null);
}

/** With a null `destination`, checks only what does not depend on it. */
export function getTransferError(
  reader: RecordReader,
  user: User,
  tool: Tool,
  destination: Destination | null,
): ErrorCode | null {
  const statusError = getImmovableToolError(reader, user, tool);
  if (statusError) return statusError;
  if (!canMoveTool(reader, user, tool)) return 'not_holder';
  if (!destination) return null;
  if (tool.isDamaged && destination.toType !== 'warehouse') return 'tool_damaged';
  // A holder can leave a tool at its expected place.
  return (tool.holderUserId ?? tool.expectedPlaceId) === destination.toId ? 'already_there' : null;
}

export function getToolRequestError(reader: RecordReader, user: User, tool: Tool): ErrorCode | null {
  if (!hasRole(user, 'crew')) return 'permission_denied';
  const statusError = getImmovableToolError(reader, user, tool);
  if (statusError) return statusError;
  if (getResponsibleUserId(reader, tool) === user.id) return 'already_holder';
  if (tool.requesterIds.includes(user.id)) return 'already_requested';
  return tool.isDamaged ? 'tool_damaged' : null;
}

/** Returns whether a line names `user`. A return names every warehouse user. */
export function isReceiver(user: User, { toType, receiverUserId }: LineAddress): boolean {
  const isNamed = toType === 'warehouse' ? hasRole(user, 'warehouse') : receiverUserId === user.id;
  return isNamed && canHoldTools(user);
}

export function canDecideLine(user: User, line: TransferLine): boolean {
  const isToVanOrJobsite = line.toType === 'van' || line.toType === 'jobsite';
  return isReceiver(user, line) || (isToVanOrJobsite && hasRole(user, 'foreman', 'warehouse'));
}

export function canCancelLine(user: User, line: TransferLine): boolean {
  return hasRole(user, 'foreman', 'warehouse') || (hasRole(user, 'crew') && line.fromUserId === user.id);
}

/** A line that was accepted at once can be undone by its sender until the tool's custody next changes. */
export function canUndoLine(user: User, line: TransferLine, tool: Tool): boolean {
  return (
    canHoldTools(user) &&
    line.fromUserId === user.id &&
    line.state === 'accepted' &&
    isCustodyCurrent(tool, line.clientId)
  );
}
