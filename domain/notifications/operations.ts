import { z } from 'zod';

import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getIdentityId } from '@/domain/records/identities';
import { ROLES } from '@/domain/roles';
import { createIdListSchema } from '@/domain/schemas';

export const MAX_MARK_READ_COUNT = 500;

const markNotificationsRead = defineOperation({
  schema: z.object({ notificationIds: createIdListSchema(MAX_MARK_READ_COUNT) }),
  roles: ROLES,
  isAllowedInDemo: true,
  isSilent: true,
  listReads: ({ notificationIds }) => toRecordKeys('notifications', notificationIds),
  applyPayload(context, { notificationIds }) {
    return applyLines(context, notificationIds, String, (id) => {
      const notification = context.requireRecord('notifications', id);
      if (notification.userId !== getIdentityId(context.user)) throw new OperationError('permission_denied');
      if (!notification.read) context.updateRecord('notifications', id, { read: true });
    });
  },
});

export const notificationOperations = { markNotificationsRead };
