import type { RecordTransaction } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { planSheets, projects, tasks } from '@/domain/projects/collections';
import { setTaskClosedAt } from '@/domain/projects/taskRetention';
import { isTaskOpen } from '@/domain/projects/taskRules';
import type { Task } from '@/domain/projects/types';
import type { RecordTypes, Timestamp } from '@/domain/records/types';
import { equipmentRequests } from '@/domain/requests/collections';
import { canWorkOnTasks } from '@/domain/roles';

import type { JobCollection, RemovalRule } from './types';

/** The comments of an open task would otherwise stay on phones without it. */
function setCommentsClosedAt(transaction: RecordTransaction, task: Task, closedAt: Timestamp | null): void {
  if (task.closedAt === null) setTaskClosedAt(transaction, task.id, closedAt);
}

export const JOB_REMOVAL_RULES: { [C in JobCollection]: RemovalRule<RecordTypes[C]> } = {
  projects: {
    definition: projects,
    hasDependents: true,
    listReferences: (project) => toRecordKeys('places', [project.jobsitePlaceId]),
  },
  planSheets: {
    definition: planSheets,
    hasDependents: true,
    listReferences: (sheet) => toRecordKeys('projects', [sheet.projectId]),
  },
  equipmentRequests: {
    definition: equipmentRequests,
    listReferences: (request) => toRecordKeys('projects', [request.projectId]),
  },
  tasks: {
    definition: tasks,
    listReferences: (task) => toRecordKeys('planSheets', [task.sheetId]),
    releaseRecord: (transaction, task) => setCommentsClosedAt(transaction, task, transaction.now),
    resolveConflicts: (reader, task) => {
      const assignee = reader.getRecord('users', task.assigneeId);
      return assignee && isTaskOpen(task) && !canWorkOnTasks(assignee) ? { assigneeId: null } : {};
    },
    completeRestoration: (transaction, task) => setCommentsClosedAt(transaction, task, null),
  },
};
