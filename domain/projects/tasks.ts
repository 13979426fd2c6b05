import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { assertCertificationType } from '@/domain/certifications/operations';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { notifyUsers } from '@/domain/notifications/notifyUsers';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError, type MessageParams } from '@/domain/operations/errors';
import { createPendingPhotos, listPhotoSources, photoIdsSchema } from '@/domain/photos/photos';
import { createReasonSchema } from '@/domain/reasons';
import { canWorkOnTasks, TASK_ROLES } from '@/domain/roles';
import { idSchema, MAX_NOTE_LENGTH, nameSchema, typedTextSchema } from '@/domain/schemas';

import { MAX_TASK_COMMENT_COUNT, setTaskClosedAt } from './taskRetention';
import { canChangeTask, canStartTask } from './taskRules';
import {
  BLOCK_REASON_CODES,
  TASK_PRIORITIES,
  type ProjectNotificationKind,
  type Task,
  type TaskStatus,
} from './types';

export const MAX_TASK_PHOTO_COUNT = 20;
const MAX_REQUIRED_TYPE_COUNT = 20;

export const taskDetailsSchema = z.object({
  title: nameSchema,
  dueDate: calendarDateSchema,
  priority: z.enum(TASK_PRIORITIES),
  assigneeId: idSchema.nullable(),
  requiredCertTypes: z
    .array(nameSchema)
    .max(MAX_REQUIRED_TYPE_COUNT)
    .transform((types) => uniq(types)),
});

export type TaskDetails = z.output<typeof taskDetailsSchema>;

export const blockReasonSchema = createReasonSchema(BLOCK_REASON_CODES);
export const commentSchema = z.object({ body: typedTextSchema.min(1).max(MAX_NOTE_LENGTH) });

const fractionSchema = z.number().min(0).max(1);
const taskIdSchema = z.object({ taskId: idSchema });

const taskOperationDefaults = {
  roles: TASK_ROLES,
  listReads: ({ taskId }: { taskId: string }) => toRecordKeys('tasks', [taskId]),
};

/** Notifies `userIds`: by default the assignee, and the foremen who created and who assigned the task. */
function notifyOfTask(
  context: OperationContext,
  task: Task,
  kind: ProjectNotificationKind,
  params: MessageParams = {},
  userIds = [task.assigneeId, task.createdByUserId, task.editStamps?.assigneeId?.userId],
): void {
  notifyUsers(context, userIds, {
    kind,
    targetType: 'tasks',
    targetId: task.id,
    params: { taskTitle: task.title, ...params },
  });
}

/** Checks the values that differ from `previous`, and notifies the old and the new assignee. */
function applyAssignment(context: OperationContext, task: Task, previous?: Task): void {
  for (const type of task.requiredCertTypes) {
    if (!previous?.requiredCertTypes.includes(type)) assertCertificationType(context, type);
  }
  if (task.assigneeId === previous?.assigneeId) return;
  if (!task.assigneeId) return notifyOfTask(context, task, 'task_unassigned', {}, [previous?.assigneeId]);
  const assignee = context.requireRecord('users', task.assigneeId);
  if (!canWorkOnTasks(assignee)) throw new OperationError('assignee_unavailable');
  notifyOfTask(context, task, 'task_assigned', {}, [assignee.id]);
  notifyOfTask(context, task, 'task_reassigned', { name: assignee.displayName }, [previous?.assigneeId]);
}

function requirePermittedTask(context: OperationContext, taskId: string, isPermitted = canChangeTask): Task {
  const task = context.requireRecord('tasks', taskId);
  if (!isPermitted(context.user, task)) throw new OperationError('not_assignee');
  return task;
}

/** Only `reopenTask` leaves `done`, so a late Start or Block from an offline phone cannot undo a completion. */
function changeStatus(context: OperationContext, task: Task, status: TaskStatus, changes?: Partial<Task>) {
  if (task.status === 'done') throw new OperationError('task_done');
  context.updateRecord('tasks', task.id, { status, blockReasonCode: null, blockReason: null, ...changes });
}

export const createTask = defineOperation({
  schema: taskDetailsSchema.extend({ sheetId: idSchema, x: fractionSchema, y: fractionSchema }),
  roles: ['foreman'],
  listReads: ({ sheetId, assigneeId }) => [
    ...toRecordKeys('planSheets', [sheetId]),
    ...toRecordKeys('users', [assigneeId]),
  ],
  applyPayload(context, details) {
    context.requireRecord('planSheets', details.sheetId);
    const task = context.createRecord('tasks', {
      ...details,
      status: 'open',
      blockReasonCode: null,
      blockReason: null,
      closedAt: null,
      photoUrls: [],
      pendingPhotos: [],
      createdByUserId: context.user.id,
    });
    applyAssignment(context, task);
  },
});

export const updateTask = defineOperation({
  schema: taskDetailsSchema.partial().extend({ ...EDIT_FIELDS, ...taskIdSchema.shape }),
  roles: ['foreman'],
  isAllowedInDemo: true,
  listReads: ({ taskId, assigneeId }) => [
    ...toRecordKeys('tasks', [taskId]),
    ...toRecordKeys('users', [assigneeId]),
  ],
  applyPayload(context, { taskId, ...edit }) {
    const previous = context.requireRecord('tasks', taskId);
    const changes = applyEdit(context, 'tasks', taskId, edit);
    assertFreeTextAllowed(context, changes.title ?? null);
    applyAssignment(context, context.requireRecord('tasks', taskId), previous);
  },
});

/** Whoever starts an unassigned task becomes its assignee. */
export const startTask = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema,
  isAllowedInDemo: true,
  applyPayload(context, { taskId }) {
    const task = requirePermittedTask(context, taskId, canStartTask);
    changeStatus(context, task, 'in_progress');
    applyEdit(context, 'tasks', taskId, { assigneeId: task.assigneeId ?? context.user.id });
  },
});

export const blockTask = defineOperation({
  ...taskOperationDefaults,
  schema: blockReasonSchema.safeExtend(taskIdSchema.shape),
  isAllowedInDemo: true,
  applyPayload(context, { taskId, reasonCode, note }) {
    assertFreeTextAllowed(context, note);
    const task = requirePermittedTask(context, taskId);
    changeStatus(context, task, 'blocked', { blockReasonCode: reasonCode, blockReason: note });
    notifyOfTask(context, task, 'task_blocked', { reasonCode, note: note ?? '' });
  },
});

export const completeTask = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema,
  isAllowedInDemo: true,
  applyPayload(context, { taskId }) {
    const task = requirePermittedTask(context, taskId);
    if (task.status === 'done') return;
    changeStatus(context, task, 'done');
    setTaskClosedAt(context, taskId, context.now);
    notifyOfTask(context, task, 'task_completed');
  },
});

export const reopenTask = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema,
  isAllowedInDemo: true,
  applyPayload(context, { taskId }) {
    const { status, sheetId } = requirePermittedTask(context, taskId);
    context.requireRecord('planSheets', sheetId);
    if (status !== 'done') return;
    notifyOfTask(context, context.updateRecord('tasks', taskId, { status: 'open' }), 'task_reopened');
    setTaskClosedAt(context, taskId, null);
  },
});

export const addTaskPhotos = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema.extend({ photoIds: photoIdsSchema.min(1) }),
  applyPayload(context, { taskId, photoIds }) {
    const task = requirePermittedTask(context, taskId);
    const existingIds = listPhotoSources(task).map((source) => source.photoId);
    const newIds = uniq(photoIds).filter((photoId) => !existingIds.includes(photoId));
    if (existingIds.length + newIds.length > MAX_TASK_PHOTO_COUNT) {
      throw new OperationError('too_many_task_photos', { maximum: MAX_TASK_PHOTO_COUNT });
    }
    context.updateRecord('tasks', taskId, {
      pendingPhotos: [...task.pendingPhotos, ...createPendingPhotos(context, newIds)],
    });
  },
});

export const addComment = defineOperation({
  ...taskOperationDefaults,
  schema: commentSchema.extend(taskIdSchema.shape),
  applyPayload(context, { taskId, body }) {
    const task = context.requireRecord('tasks', taskId);
    if (context.queryRecords('comments', 'taskId', taskId).length >= MAX_TASK_COMMENT_COUNT)
      throw new OperationError('too_many_comments', { maximum: MAX_TASK_COMMENT_COUNT });
    const { user, occurredAt, now } = context;
    context.createRecord('comments', {
      taskId,
      body,
      userId: user.id,
      occurredAt,
      at: now,
      closedAt: task.closedAt,
    });
    notifyOfTask(context, task, 'task_commented', { note: body });
  },
});
