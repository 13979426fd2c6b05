import type { User } from '@/domain/people/types';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { canWorkOnTasks, hasRole } from '@/domain/roles';

import { TASK_PRIORITIES, type Task } from './types';

export function canChangeTask(user: User, task: Task): boolean {
  return hasRole(user, 'foreman') || (canWorkOnTasks(user) && task.assigneeId === user.id);
}

export function canStartTask(user: User, task: Task): boolean {
  const isUnclaimed = task.assigneeId === null && task.status !== 'done';
  return isUnclaimed ? canWorkOnTasks(user) : canChangeTask(user, task);
}

export function isTaskOverdue(task: Task, today: CalendarDate): boolean {
  return task.status !== 'done' && task.dueDate < today;
}

export function countOpenTasks(reader: RecordReader, sheetId: string): number {
  return reader.queryRecords('tasks', 'sheetId', sheetId).filter((task) => task.status !== 'done').length;
}

function compareUrgency(left: Task, right: Task): number {
  if ((left.status === 'done') !== (right.status === 'done')) return left.status === 'done' ? 1 : -1;
  if (left.closedAt !== right.closedAt) return (right.closedAt ?? 0) - (left.closedAt ?? 0);
  if (left.dueDate !== right.dueDate) return left.dueDate < right.dueDate ? -1 : 1;
  const priorityOrder = TASK_PRIORITIES.indexOf(right.priority) - TASK_PRIORITIES.indexOf(left.priority);
  return priorityOrder || (left.id < right.id ? -1 : 1);
}

/** Returns a copy of `tasks` by due date, then by descending priority, with completed tasks last, latest first. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(compareUrgency);
}

export function listAssignedOpenTasks(reader: RecordReader, userId: string): Task[] {
  return sortTasks(
    reader.queryRecords('tasks', 'assigneeId', userId).filter((task) => task.status !== 'done'),
  );
}
