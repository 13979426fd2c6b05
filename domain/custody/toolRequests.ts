import { orderBy, without } from 'es-toolkit';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { NotificationKind } from '@/domain/notifications/types';
import type { RecordTransaction } from '@/domain/operations/context';
import type { User } from '@/domain/people/types';
import { deriveRecordId } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';
import { canHoldTools, hasRole } from '@/domain/roles';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import type { Tool } from '@/domain/tools/types';

import { getUnusableToolError } from './custodyChecks';
import { getToolLocationName } from './destinations';
import type { ToolRequest } from './types';

type EndedRequestState = Exclude<ToolRequest['state'], 'pending'>;

/** A tool that is sent to the requester is announced by its transfer. */
const ENDING_NOTIFICATION_KINDS: Partial<Record<EndedRequestState, NotificationKind>> = {
  declined: 'tool_request_declined',
  moved: 'tool_request_moved',
  unavailable: 'tool_request_unavailable',
};

/** A person has one record for each tool, which asking again replaces. */
export function getToolRequestId(requesterId: string, toolId: string): string {
  return deriveRecordId(`${requesterId}+${toolId}`, 'toolRequests');
}

/** Returns who answers requests for `tool`, or undefined if the foremen and the warehouse do. */
export function findRequestRecipient(reader: RecordReader, tool: Tool): User | undefined {
  const user = reader.getRecord('users', getResponsibleUserId(reader, tool));
  return canHoldTools(user) && user?.hasSignedIn ? user : undefined;
}

/** Oldest first. A request whose tool has been removed is left out. */
function listPendingToolRequests(
  reader: RecordReader,
  isIncluded: (request: ToolRequest) => boolean,
): ToolRequest[] {
  const requests = reader
    .queryRecords('toolRequests', 'state', 'pending')
    .filter((request) => isIncluded(request) && reader.getRecord('tools', request.toolId));
  return orderBy(requests, ['createdAt', 'id'], ['asc', 'asc']);
}

export function listOwnToolRequests(reader: RecordReader, userId: string): ToolRequest[] {
  return listPendingToolRequests(reader, (request) => request.requesterId === userId);
}

export function listRequestsForTool(reader: RecordReader, toolId: string): ToolRequest[] {
  return listPendingToolRequests(reader, (request) => request.toolId === toolId);
}

/** The recipient is derived, so a request follows a change of the person responsible for a van or jobsite. */
export function listInboxToolRequests(reader: RecordReader, user: User): ToolRequest[] {
  return listPendingToolRequests(reader, ({ toolId, requesterId }) => {
    const tool = reader.getRecord('tools', toolId);
    if (!tool || requesterId === user.id) return false;
    const recipient = findRequestRecipient(reader, tool);
    return recipient ? recipient.id === user.id : hasRole(user, 'foreman', 'warehouse');
  });
}

export function endToolRequest(
  transaction: RecordTransaction,
  { requesterId, toolId }: Pick<ToolRequest, 'requesterId' | 'toolId'>,
  state: EndedRequestState,
): void {
  const tool = transaction.requireRecord('tools', toolId);
  const request = transaction.getRecord('toolRequests', getToolRequestId(requesterId, toolId));
  transaction.updateRecord('tools', toolId, { requesterIds: without(tool.requesterIds, requesterId) });
  // A phone that is still loading the collection must be able to move the tool.
  if (request) transaction.updateRecord('toolRequests', request.id, { state, closedAt: transaction.now });
  const kind = ENDING_NOTIFICATION_KINDS[state];
  if (!kind) return;
  const params = { toolName: tool.name, locationName: getToolLocationName(transaction, tool) };
  notifyUsers(transaction, [requesterId], { kind, targetType: 'tools', targetId: toolId, params });
}

/**
 * Follows every write of a tool's custody or condition, and ends its requests if it has moved or become unusable since
 * `previous`. It reads nothing when nobody has asked.
 */
export function settleToolRequests(transaction: RecordTransaction, previous: Tool): void {
  if (previous.requesterIds.length === 0) return;
  const tool = transaction.requireRecord('tools', previous.id);
  const isUnavailable = tool.isDamaged || !!getUnusableToolError(tool);
  const hasMoved = (['pendingLineId', 'holderUserId', 'expectedPlaceId'] as const).some(
    (field) => tool[field] !== previous[field],
  );
  if (!isUnavailable && !hasMoved) return;
  const line = transaction.getRecord('transferLines', tool.pendingLineId);
  const receiverId = line ? line.receiverUserId : getResponsibleUserId(transaction, tool);
  for (const requesterId of tool.requesterIds) {
    const movedState = requesterId === receiverId ? 'sent' : 'moved';
    endToolRequest(transaction, { requesterId, toolId: tool.id }, isUnavailable ? 'unavailable' : movedState);
  }
}
