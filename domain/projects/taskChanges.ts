import { z } from 'zod';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError, type MessageParams } from '@/domain/operations/errors';
import { TASK_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { setTaskClosedAt } from './taskRetention';
import { canChangeTask, listTaskRecipientIds } from './taskRules';
import type { ProjectNotificationKind, Task, TaskEvent } from './types';

const MAX_TASK_EVENT_COUNT = 30;

export const taskIdSchema = z.object({ taskId: idSchema });

export const taskOperationDefaults = {
  roles: TASK_ROLES,
  listReads: ({ taskId }: { taskId: string }) => toRecordKeys('tasks', [taskId]),
};

export function notifyOfTask(
  context: OperationContext,
  task: Task,
  kind: ProjectNotificationKind,
  params: MessageParams = {},
  userIds = listTaskRecipientIds(task),
): void {
  notifyUsers(context, userIds, {
    kind,
    targetType: 'tasks',
    targetId: task.id,
    params: { taskTitle: task.title, ...params },
  });
}

export function recordTaskEvent(
  context: OperationContext,
  taskId: string,
  type: TaskEvent['type'],
  reason: Pick<TaskEvent, 'reasonCode' | 'note'> = { reasonCode: null, note: null },
): void {
  const { events } = context.requireRecord('tasks', taskId);
  const event = { type, userId: context.user.id, occurredAt: context.occurredAt, ...reason };
  context.updateRecord('tasks', taskId, { events: [...events, event].slice(-MAX_TASK_EVENT_COUNT) });
}

export function undoTaskDeletion(context: OperationContext, task: Task, kind: ProjectNotificationKind): void {
  context.updateRecord('tasks', task.id, { deletedByUserId: null });
  if (task.status !== 'done') setTaskClosedAt(context, task.id, null);
  recordTaskEvent(context, task.id, 'restored');
  notifyOfTask(context, task, kind, {}, [...listTaskRecipientIds(task), task.deletedByUserId]);
}

/**
 * Returns the task that an operation is about to change. No screen changes a deleted task, so its sender had not
 * seen the deletion, which is undone. Without its sheet the task stays deleted, and still takes the change.
 */
export function requireTaskForChange(context: OperationContext, taskId: string): Task {
  const task = context.requireRecord('tasks', taskId);
  if (task.deletedByUserId && context.getRecord('planSheets', task.sheetId))
    undoTaskDeletion(context, task, 'task_restored_by_change');
  return context.requireRecord('tasks', taskId);
}

export function requirePermittedTask(
  context: OperationContext,
  taskId: string,
  isPermitted = canChangeTask,
): Task {
  const task = requireTaskForChange(context, taskId);
  if (!isPermitted(context.user, task)) throw new OperationError('not_assignee');
  return task;
}
