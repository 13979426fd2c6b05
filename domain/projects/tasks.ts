import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { assertCertificationType } from '@/domain/certifications/cardDetails';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit, registerDerivedEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { createReasonSchema } from '@/domain/reasons';
import { canWorkOnTasks } from '@/domain/roles';
import { idSchema, nameSchema } from '@/domain/schemas';

import {
  notifyOfTask,
  recordTaskEvent,
  requirePermittedTask,
  requireTaskForChange,
  taskIdSchema,
  taskOperationDefaults,
  undoTaskDeletion,
} from './taskChanges';
import { setTaskClosedAt } from './taskRetention';
import { canStartTask } from './taskRules';
import { BLOCK_REASON_CODES, TASK_PRIORITIES, type Task, type TaskStatus } from './types';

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

const fractionSchema = z.number().min(0).max(1);
const pinSchema = z.object({ x: fractionSchema, y: fractionSchema });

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

/** Only `reopenTask` leaves `done`, so a late Start or Block from an offline phone cannot undo a completion. */
function changeStatus(context: OperationContext, task: Task, status: TaskStatus, changes?: Partial<Task>) {
  if (task.status === 'done') throw new OperationError('task_done');
  context.updateRecord('tasks', task.id, { status, blockReasonCode: null, blockReason: null, ...changes });
}

export const createTask = defineOperation({
  schema: taskDetailsSchema.extend({ sheetId: idSchema, ...pinSchema.shape }),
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
      deletedByUserId: null,
      events: [],
      photoUrls: [],
      photoAuthors: [],
      cancelledPhotoIds: [],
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
    const previous = requireTaskForChange(context, taskId);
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
    if (task.status === 'blocked') recordTaskEvent(context, taskId, 'resumed');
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
    recordTaskEvent(context, taskId, 'blocked', { reasonCode, note });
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
    recordTaskEvent(context, taskId, 'completed');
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
    recordTaskEvent(context, taskId, 'reopened');
  },
});

export const moveTaskPin = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema.extend({ pin: pinSchema, seenPin: pinSchema }),
  roles: ['foreman'],
  isAllowedInDemo: true,
  applyPayload(context, { taskId, pin, seenPin }) {
    const { x, y } = requireTaskForChange(context, taskId);
    registerDerivedEdit(context, 'tasks', taskId, {
      field: 'pin',
      seenValue: `${seenPin.x},${seenPin.y}`,
      storedValue: `${x},${y}`,
    });
    context.updateRecord('tasks', taskId, pin);
  },
});

export const deleteTask = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema,
  roles: ['foreman'],
  isAllowedInDemo: true,
  applyPayload(context, { taskId }) {
    const task = context.requireRecord('tasks', taskId);
    if (task.deletedByUserId) return;
    context.updateRecord('tasks', taskId, { deletedByUserId: context.user.id });
    if (task.closedAt === null) setTaskClosedAt(context, taskId, context.now);
    recordTaskEvent(context, taskId, 'deleted');
    notifyOfTask(context, task, 'task_deleted');
  },
});

export const restoreTask = defineOperation({
  ...deleteTask,
  applyPayload(context, { taskId }) {
    const task = context.requireRecord('tasks', taskId);
    if (!task.deletedByUserId) return;
    context.requireRecord('planSheets', task.sheetId);
    undoTaskDeletion(context, task, 'task_restored');
  },
});
