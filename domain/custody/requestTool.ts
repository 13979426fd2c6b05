import { z } from 'zod';

import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { HOUR_MS } from '@/domain/time';
import type { Tool } from '@/domain/tools/types';

import { canMoveTool, getToolRequestError } from './custodyChecks';
import { assertToolCheck } from './custodyState';
import { endToolRequest, findRequestRecipient, getToolRequestId, listOwnToolRequests } from './toolRequests';
import type { ToolRequest } from './types';

/** Until a tool moves, one person's requests for it notify at most once in this interval. */
const MIN_REQUEST_INTERVAL_MS = HOUR_MS;

/** Of one person, and for one tool. */
export const MAX_PENDING_TOOL_REQUEST_COUNT = 20;

function assertRequestLimits(context: OperationContext, tool: Tool): void {
  const maximum = MAX_PENDING_TOOL_REQUEST_COUNT;
  if (tool.requesterIds.length >= maximum) throw new OperationError('too_many_requesters', { maximum });
  if (listOwnToolRequests(context, context.user.id).length >= maximum)
    throw new OperationError('too_many_tool_requests', { maximum });
}

/** Asks the holder of a tool, or without one the foremen and the warehouse, to transfer it to the user. */
export const requestTool = defineOperation({
  schema: z.object({ toolId: idSchema }),
  roles: ['crew'],
  isAllowedInDemo: true,
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId }) {
    const { user, now, clientId, occurredAt } = context;
    const requestId = getToolRequestId(user.id, toolId);
    const previous = context.getRecord('toolRequests', requestId);
    const tool = context.requireRecord('tools', toolId);
    assertToolCheck(tool, getToolRequestError(context, user, tool));
    assertRequestLimits(context, tool);
    const recent = previous && now - previous.notifiedAt < MIN_REQUEST_INTERVAL_MS ? previous : null;
    assertToolCheck(tool, recent?.state === 'declined' ? 'recently_declined' : null);
    const recipient = findRequestRecipient(context, tool);
    const recipientIds = recipient ? [recipient.id] : listRoleRecipientIds(context, 'foreman', 'warehouse');
    assertToolCheck(tool, recipientIds.length === 0 ? 'nobody_to_ask' : null);

    const isReopened = recent?.state === 'withdrawn';
    context.updateRecord('tools', toolId, { requesterIds: [...tool.requesterIds, user.id] });
    context.setRecord('toolRequests', {
      id: requestId,
      toolId,
      requesterId: user.id,
      state: 'pending',
      clientId,
      createdAt: occurredAt,
      notifiedAt: isReopened ? recent.notifiedAt : now,
      closedAt: null,
    });
    if (isReopened) return;
    const params = { toolName: tool.name, requestId };
    notifyUsers(context, recipientIds, {
      kind: 'tool_requested',
      targetType: 'tools',
      targetId: toolId,
      params,
    });
  },
});

function defineRequestEnding(
  state: 'declined' | 'withdrawn',
  getPermissionError: (context: OperationContext, request: ToolRequest, tool: Tool) => ErrorCode | null,
) {
  return defineOperation({
    schema: z.object({ requestId: idSchema, seenClientId: idSchema }),
    roles: FIELD_ROLES,
    isAllowedInDemo: true,
    listReads: ({ requestId }) => toRecordKeys('toolRequests', [requestId]),
    applyPayload(context, { requestId, seenClientId }) {
      const request = context.requireRecord('toolRequests', requestId);
      const tool = context.requireRecord('tools', request.toolId);
      // Checked first, because a move that ends the request also ends the former holder's permission.
      const isCurrent = request.state === 'pending' && request.clientId === seenClientId;
      assertToolCheck(tool, isCurrent ? getPermissionError(context, request, tool) : 'tool_request_ended');
      endToolRequest(context, request, state);
    },
  });
}

export const declineToolRequest = defineRequestEnding('declined', (context, _request, tool) =>
  canMoveTool(context, context.user, tool) ? null : 'not_holder',
);

export const withdrawToolRequest = defineRequestEnding('withdrawn', ({ user }, request) =>
  request.requesterId === user.id ? null : 'permission_denied',
);

/** Returns the payload that declines or withdraws `request`, and not a later request with its ID. */
export function toRequestEnding({ id, clientId }: ToolRequest) {
  return { requestId: id, seenClientId: clientId };
}
