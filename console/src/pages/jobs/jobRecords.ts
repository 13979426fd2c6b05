import { compact, countBy, uniq } from 'es-toolkit';

import { listToolsAt } from '@/console/src/pages/tools/toolsByPlace';
import { listJobProjects } from '@/domain/places/jobProjects';
import type { Place } from '@/domain/places/types';
import { isTaskOpen } from '@/domain/projects/taskRules';
import type { PlanSheet, Task } from '@/domain/projects/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { getResponsibleUserId } from '@/domain/tools/responsibility';

export function listJobSheets(reader: RecordReader, placeId: string): PlanSheet[] {
  return listJobProjects(reader, placeId).flatMap(({ id }) =>
    reader.queryRecords('planSheets', 'projectId', id),
  );
}

/** Lists the open tasks, and those that the replica still has of the completed ones. */
export function listJobTasks(reader: RecordReader, placeId: string): Task[] {
  return listJobSheets(reader, placeId)
    .flatMap(({ id }) => reader.queryRecords('tasks', 'sheetId', id))
    .filter((task) => !task.deletedByUserId);
}

/** `id` is the user's. */
export interface JobMember {
  id: string;
  toolCount: number;
  openTaskCount: number;
}

/** Lists who is responsible for the jobsite, holds a tool for it, or has an open task on it. */
export function listJobMembers(source: RecordSource, jobsite: Place): JobMember[] {
  const tools = listToolsAt(source, jobsite.id).filter((tool) => tool.status !== 'missing');
  const toolCounts = countBy(tools, (tool) => getResponsibleUserId(source, tool) ?? '');
  const taskCounts = countBy(
    listJobTasks(source, jobsite.id).filter(isTaskOpen),
    (task) => task.assigneeId ?? '',
  );
  return uniq(
    compact([jobsite.responsibleUserId, ...Object.keys(toolCounts), ...Object.keys(taskCounts)]),
  ).map((id) => ({
    id,
    toolCount: toolCounts[id] ?? 0,
    openTaskCount: taskCounts[id] ?? 0,
  }));
}
