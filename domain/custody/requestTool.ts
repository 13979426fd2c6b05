import { z } from 'zod';

import { listUserIdsWithRole, notifyUsers } from '@/domain/notifications/notifyUsers';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { idSchema } from '@/domain/schemas';
import { HOUR_MS } from '@/domain/time';

import { canHoldTools, getResponsibleUserId, getToolRequestError } from './custodyChecks';
import { assertToolCheck } from './custodyState';

/** One person's requests for one tool notify each recipient at most once in this interval. */
const MIN_REQUEST_INTERVAL_MS = HOUR_MS;

/** Asks the holder of a tool, or without one the foremen and the warehouse, to transfer it to the user. */
export const requestTool = defineOperation({
  schema: z.object({ toolId: idSchema }),
  roles: ['crew'],
  isAllowedInDemo: true,
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId }) {
    const requesterUserId = context.user.id;
    const notifiedUserIds = context
      .queryRecords('notifications', 'targetId', toolId)
      .filter(({ params }) => params.requesterUserId === requesterUserId)
      .filter(({ at }) => context.now - at < MIN_REQUEST_INTERVAL_MS)
      .map(({ userId }) => userId);
    const tool = context.requireRecord('tools', toolId);
    assertToolCheck(tool, getToolRequestError(context, context.user, tool));
    const holder = context.getRecord('users', getResponsibleUserId(context, tool));
    const recipientIds =
      holder && canHoldTools(holder) ? [holder.id] : listUserIdsWithRole(context, 'foreman', 'warehouse');
    notifyUsers(
      context,
      recipientIds.filter((userId) => !notifiedUserIds.includes(userId)),
      {
        kind: 'tool_requested',
        targetType: 'tools',
        targetId: toolId,
        params: { toolName: tool.name, requesterUserId },
      },
    );
  },
});
