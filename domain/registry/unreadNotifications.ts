import type { Notification, NotificationKind } from '@/domain/notifications/types';
import { listOpenTasks, listToolsToRecover } from '@/domain/people/recovery';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';

type OpenRequestPredicate = (reader: RecordReader, notification: Notification) => boolean;

const hasPendingLine: OpenRequestPredicate = (reader, { targetId }) =>
  reader.queryRecords('transferLines', 'transferId', targetId).some((line) => line.state === 'pending');

const needsAnswer: OpenRequestPredicate = (reader, { targetId }) =>
  reader.getRecord('equipmentRequests', targetId)?.state === 'submitted';

/** An approval asks the warehouse to fulfill the request. To the requester it is an answer. */
const needsFulfillment: OpenRequestPredicate = (reader, { targetId, userId }) => {
  const request = reader.getRecord('equipmentRequests', targetId);
  return request?.requesterId === userId || request?.closedAt === null;
};

/** For each kind that asks its recipient to act: whether the action is still needed. */
const OPEN_REQUEST_PREDICATES: Partial<Record<NotificationKind, OpenRequestPredicate>> = {
  transfer_received: hasPendingLine,
  return_received: hasPendingLine,
  transfer_reminder: hasPendingLine,
  transfer_unanswered: hasPendingLine,
  tool_requested(reader, { targetId, params, at }) {
    // Release 1.0.0 stored no request.
    if (!params.requestId) return (reader.getRecord('tools', targetId)?.custodyChangedAt ?? Infinity) <= at;
    const request = reader.getRecord('toolRequests', String(params.requestId));
    return request?.state === 'pending' && request.notifiedAt <= at;
  },
  join_requested: (reader, { targetId }) => reader.getRecord('users', targetId)?.status === 'pending',
  tools_to_recover(reader, { targetId }) {
    const user = reader.getRecord('users', targetId);
    return !!user && listToolsToRecover(reader, user).length > 0;
  },
  tasks_to_reassign: (reader, { targetId }) => listOpenTasks(reader, targetId).length > 0,
  certification_submitted: (reader, { targetId }) =>
    reader.getRecord('certifications', targetId)?.state === 'pending',
  request_submitted: needsAnswer,
  request_edited: needsAnswer,
  request_approved: needsFulfillment,
  request_partly: needsFulfillment,
  reorder_drafted: (reader, { targetId }) => reader.getRecord('reorders', targetId)?.state === 'draft',
};

/** A notification whose request anyone has settled counts as read. That is derived, so it costs no write. */
export function isNotificationUnread(reader: RecordReader, notification: Notification): boolean {
  return !notification.read && (OPEN_REQUEST_PREDICATES[notification.kind]?.(reader, notification) ?? true);
}

export function listUnreadNotificationIds(source: RecordSource): string[] {
  return source
    .listRecords('notifications')
    .filter((notification) => isNotificationUnread(source, notification))
    .map(({ id }) => id);
}
