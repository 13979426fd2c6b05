import type { RecordTransaction } from '@/domain/operations/context';
import { defineMigration } from '@/domain/records/defineMigration';
import type { Timestamp } from '@/domain/records/types';

/** Keeps a task's comments within one commit, which `setTaskClosedAt` needs. */
export const MAX_TASK_COMMENT_COUNT = 500;

/** Each comment repeats its task's `closedAt`, so that they leave phones together and return together. */
export function setTaskClosedAt(
  transaction: RecordTransaction,
  taskId: string,
  closedAt: Timestamp | null,
): void {
  transaction.updateRecord('tasks', taskId, { closedAt });
  for (const { id } of transaction.queryRecords('comments', 'taskId', taskId))
    transaction.updateRecord('comments', id, { closedAt });
}

/** Release 1.0.0 stored no time of completion. The due date or the last comment, if later, stands in for it. */
export const closeCompletedTasks = defineMigration({
  collection: 'tasks',
  changesRetention: true,
  migrateRecord(transaction, { id, status, closedAt, dueDate }) {
    if (status !== 'done' || closedAt !== null) return;
    const commentTimes = transaction.queryRecords('comments', 'taskId', id).map((comment) => comment.at);
    setTaskClosedAt(
      transaction,
      id,
      Math.min(transaction.now, Math.max(Date.parse(dueDate), ...commentTimes)),
    );
  },
});

export const stampComments = defineMigration({ collection: 'comments', changesRetention: true });
