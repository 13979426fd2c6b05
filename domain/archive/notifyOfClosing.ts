import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { isTaskOpen } from '@/domain/projects/taskRules';
import { toRemovedRecord } from '@/domain/removal/removeRecord';

/** Tells the people whose open tasks and requests have been archived with the job or project `ownerId`. */
export function notifyOfClosing(context: OperationContext, ownerId: string, name: string): void {
  const userIds = context.queryRecords('removedRecords', 'ownerId', ownerId).map((entry) => {
    if (entry.collection === 'equipmentRequests') return toRemovedRecord(entry.collection, entry).requesterId;
    const task = entry.collection === 'tasks' && toRemovedRecord(entry.collection, entry);
    return task && isTaskOpen(task) ? task.assigneeId : null;
  });
  notifyUsers(context, userIds, {
    kind: 'job_closed',
    targetType: 'companies',
    targetId: context.companyId,
    params: { name },
  });
}
