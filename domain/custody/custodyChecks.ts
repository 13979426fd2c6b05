import { getRootPlace } from '@/domain/company/placeTree';
import type { ErrorCode } from '@/domain/operations/errors';
import { FIELD_ROLES, hasRole } from '@/domain/people/roles';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import type { Destination, TransferLine } from './types';

// A function named `get…Error` returns why the action is refused, or null. Screens and handlers share them.

/** Returns the tool's holder or, without one, the person responsible for the van or jobsite that has it. */
export function getResponsibleUserId(reader: RecordReader, tool: Tool): string | null {
  return tool.holderUserId ?? getRootPlace(reader, tool.expectedPlaceId)?.responsibleUserId ?? null;
}

export function canMoveTool(reader: RecordReader, user: User, tool: Tool): boolean {
  return (
    hasRole(user, 'foreman', 'warehouse') ||
    (hasRole(user, 'crew') && getResponsibleUserId(reader, tool) === user.id)
  );
}

export function canHoldTools(user: User | undefined): boolean {
  return user?.status === 'active' && hasRole(user, ...FIELD_ROLES);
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

/** With a null `destination`, checks only what does not depend on it. */
export function getTransferError(
  reader: RecordReader,
  user: User,
  tool: Tool,
  destination: Destination | null,
): ErrorCode | null {
  const statusError = tool.status === 'in_transit' ? 'already_in_transit' : getUnusableToolError(tool);
  if (statusError) return statusError;
  if (!canMoveTool(reader, user, tool)) return 'not_holder';
  if (!destination) return null;
  if (tool.isDamaged && destination.toType !== 'warehouse') return 'tool_damaged';
  return (tool.holderUserId ?? tool.expectedPlaceId) === destination.toId ? 'already_there' : null;
}

export function canDecideLine(user: User, line: TransferLine): boolean {
  if (line.toType === 'warehouse') return hasRole(user, 'warehouse');
  if (line.receiverUserId === user.id) return hasRole(user, ...FIELD_ROLES);
  return line.toType !== 'person' && hasRole(user, 'foreman', 'warehouse');
}

export function canCancelLine(user: User, line: TransferLine): boolean {
  return hasRole(user, 'foreman', 'warehouse') || (hasRole(user, 'crew') && line.fromUserId === user.id);
}

/** A line that was accepted at once can be undone by its sender until the tool's custody next changes. */
export function canUndoLine(user: User, line: TransferLine, tool: Tool): boolean {
  return (
    line.fromUserId === user.id && line.state === 'accepted' && tool.custodyOperationId === line.clientId
  );
}
