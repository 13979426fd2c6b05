import { z } from 'zod';

import { listUserIdsWithRole, notifyUsers } from '@/domain/notifications/notifyUsers';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { deriveRecordId } from '@/domain/records/recordIds';
import { canHoldTools } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { HOUR_MS } from '@/domain/time';
import { getResponsibleUserId } from '@/domain/tools/responsibility';

import { getToolRequestError } from './custodyChecks';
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
    function getRecordId(userId: string, time = context.now): string {
      const intervalIndex = Math.floor(time / MIN_REQUEST_INTERVAL_MS);
      return deriveRecordId([requesterUserId, toolId, userId, intervalIndex].join('+'), 'notifications');
    }
    function wasRecentlyNotified(userId: string): boolean {
      const startTime = context.now - MIN_REQUEST_INTERVAL_MS;
      return [startTime, context.now].some(
        (time) => (context.getRecord('notifications', getRecordId(userId, time))?.at ?? 0) > startTime,
      );
    }
    const tool = context.requireRecord('tools', toolId);
    assertToolCheck(tool, getToolRequestError(context, context.user, tool));
    const holder = context.getRecord('users', getResponsibleUserId(context, tool));
    const recipientIds =
      holder && canHoldTools(holder) ? [holder.id] : listUserIdsWithRole(context, 'foreman', 'warehouse');
    assertToolCheck(tool, recipientIds.length === 0 ? 'nobody_to_ask' : null);
    const unnotifiedIds = recipientIds.filter((userId) => !wasRecentlyNotified(userId));
    assertToolCheck(tool, unnotifiedIds.length === 0 ? 'already_requested' : null);
    notifyUsers(
      context,
      unnotifiedIds,
      {
        kind: 'tool_requested',
        targetType: 'tools',
        targetId: toolId,
        params: { toolName: tool.name, requesterUserId },
      },
      { getRecordId },
    );
  },
});
