import { ListChecks } from 'lucide-react';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TASK_STATUS_TONES } from '@/components/theme/taskStatusTones';
import { StatusPill } from '@/console/src/components/StatusPill';
import { createUsageColumns } from '@/console/src/pages/reports/periodReports';
import { FetchedRangeReport } from '@/console/src/pages/reports/rangeReports';
import { sumProjectUsage } from '@/console/src/pages/reports/reportRows';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable, NO_SORTED_COLUMN } from '@/console/src/tables/DataTable';
import { defineUserColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { StockMove } from '@/domain/materials/types';
import { sortTasks } from '@/domain/projects/taskRules';
import type { Task } from '@/domain/projects/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { formatReason } from '@/lib/formatMessages';

import type { JobMember } from './jobRecords';

const createMemberColumns: ColumnFactory<JobMember> = (t, view) => [
  defineUserColumn(view, t('console.fields.name'), ({ id }) => id, { width: 240 }),
  {
    header: t('console.fields.role'),
    getValue: ({ id }) => t(`roles.${view.getRecord('users', id)?.role ?? 'crew'}`),
  },
  { header: t('console.sections.tools'), getValue: (member) => member.toolCount, type: 'number' },
  { header: t('console.projects.openTasks'), getValue: (member) => member.openTaskCount, type: 'number' },
];

export function JobMemberTable({ name, members }: { name: string; members: readonly JobMember[] }) {
  const { t } = useTranslation();
  return (
    <DataTable
      label={`${t('console.sections.people')} · ${name}`}
      rows={members}
      columns={useColumns(createMemberColumns)}
      emptyState={{
        icon: SECTION_ICONS.people,
        title: t('console.jobs.noPeople'),
        hint: t('console.jobs.noPeopleHint'),
      }}
    />
  );
}

const createTaskColumns: ColumnFactory<Task> = (t, view) => [
  { header: t('tasks.task'), getValue: (task) => task.title, width: 200, isWrapped: true },
  {
    header: t('console.fields.status'),
    getValue: ({ status }) => t(`tasks.statuses.${status}`),
    renderCell: ({ status }) => (
      <StatusPill tone={TASK_STATUS_TONES[status]} label={t(`tasks.statuses.${status}`)} />
    ),
  },
  defineUserColumn(view, t('tasks.assignee'), (task) => task.assigneeId),
  { header: t('tasks.dueDate'), getValue: (task) => task.dueDate, type: 'calendarDate', width: 120 },
  { header: t('tasks.priority'), getValue: (task) => t(`tasks.priorities.${task.priority}`), width: 100 },
  {
    header: t('plans.sheet'),
    getValue: (task) => view.getRecord('planSheets', task.sheetId)?.title ?? null,
    isWrapped: true,
  },
  {
    header: t('common.note'),
    getValue: (task) =>
      task.status === 'blocked' ? formatReason(t, task.blockReasonCode, task.blockReason) : null,
    isWrapped: true,
  },
];

export function JobTaskTable({ name, tasks }: { name: string; tasks: readonly Task[] }) {
  const { t } = useTranslation();
  return (
    <DataTable
      label={`${t('tasks.tasks')} · ${name}`}
      rows={useMemo(() => sortTasks(tasks), [tasks])}
      columns={useColumns(createTaskColumns)}
      initialSortOrder={NO_SORTED_COLUMN}
      emptyState={{ icon: ListChecks, title: t('console.jobs.noTasks'), hint: t('plans.noTasksHint') }}
    />
  );
}

export function JobMaterialTable({ placeId, name }: { placeId: string; name: string }) {
  const listRows = useCallback(
    (moves: StockMove[], source: RecordSource) =>
      sumProjectUsage(
        moves.filter((move) => source.getRecord('projects', move.projectId)?.jobsitePlaceId === placeId),
        source,
      ),
    [placeId],
  );
  return (
    <FetchedRangeReport
      name="usage"
      subject={name}
      collection="stockMoves"
      listRows={listRows}
      createColumns={createUsageColumns}
    />
  );
}
