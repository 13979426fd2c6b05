import { listCertificationGaps } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import type { User } from '@/domain/people/types';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { canWorkOnTasks, hasRole } from '@/domain/roles';

import { TASK_PRIORITIES, type Task } from './types';

export function isTaskOpen(task: Task): boolean {
  return task.status !== 'done' && !task.deletedByUserId;
}

/** Lists the assignee, and the foremen who created and who assigned the task. */
export function listTaskRecipientIds(task: Task) {
  return [task.assigneeId, task.createdByUserId, task.editStamps?.assigneeId?.userId];
}

export function canChangeTask(user: User, task: Task): boolean {
  return hasRole(user, 'foreman') || (canWorkOnTasks(user) && task.assigneeId === user.id);
}

export function canStartTask(user: User, task: Task): boolean {
  const isUnclaimed = task.assigneeId === null && task.status !== 'done';
  return isUnclaimed ? canWorkOnTasks(user) : canChangeTask(user, task);
}

/** A foreman stands in for an author who is not known. */
export function canRemoveTaskPhoto(user: User, task: Task, photoId: string): boolean {
  const author = [...task.photoAuthors, ...task.pendingPhotos].find((photo) => photo.photoId === photoId);
  return author ? author.userId === user.id : hasRole(user, 'foreman');
}

/** Lists the required `cards` that are not valid on the due date, or today if the task is overdue. */
export function listTaskCardGaps(
  cards: readonly Certification[],
  { requiredCertTypes, dueDate }: Pick<Task, 'requiredCertTypes' | 'dueDate'>,
  today: CalendarDate,
) {
  const lackingTypes = listCertificationGaps(cards, requiredCertTypes, today).map((gap) => gap.type);
  return listCertificationGaps(cards, requiredCertTypes, dueDate > today ? dueDate : today).map((gap) => ({
    ...gap,
    isValidToday: !lackingTypes.includes(gap.type),
  }));
}

export function isTaskOverdue(task: Task, today: CalendarDate): boolean {
  return isTaskOpen(task) && task.dueDate < today;
}

export function countOpenTasks(reader: RecordReader, sheetId: string): number {
  return reader.queryRecords('tasks', 'sheetId', sheetId).filter(isTaskOpen).length;
}

function compareUrgency(left: Task, right: Task): number {
  if (isTaskOpen(left) !== isTaskOpen(right)) return isTaskOpen(left) ? -1 : 1;
  if (left.closedAt !== right.closedAt) return (right.closedAt ?? 0) - (left.closedAt ?? 0);
  if (left.dueDate !== right.dueDate) return left.dueDate < right.dueDate ? -1 : 1;
  const priorityOrder = TASK_PRIORITIES.indexOf(right.priority) - TASK_PRIORITIES.indexOf(left.priority);
  return priorityOrder || (left.id < right.id ? -1 : 1);
}

/** Returns a copy of `tasks` by due date, then by descending priority, with closed tasks last, latest first. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(compareUrgency);
}

export function listAssignedOpenTasks(reader: RecordReader, userId: string): Task[] {
  return sortTasks(reader.queryRecords('tasks', 'assigneeId', userId).filter(isTaskOpen));
}
