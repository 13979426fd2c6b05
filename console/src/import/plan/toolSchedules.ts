import { uniqBy } from 'es-toolkit';

import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { createEdit } from '@/domain/editedFields';
import type { ImportedSchedules } from '@/domain/imports/importedSchedules';
import {
  isActiveSchedule,
  listCategorySchedules,
  listToolInspections,
  toScheduleKey,
} from '@/domain/inspections/dueInspections';
import { DEFAULT_INSPECTION_INTERVAL } from '@/domain/inspections/intervals';
import type { Tool } from '@/domain/tools/types';
import { formatCalendarDate } from '@/lib/formatTime';

import type { PlanContext } from './importPlan';
import type { RowComparison } from './RowComparison';

/** `namePattern` finds the column's schedule among the existing ones, in English and Spanish. */
const SCHEDULE_COLUMNS = [
  { field: 'calibrationDueDate', kind: 'calibration', namePattern: /calibra|\bcal\b/ },
  { field: 'inspectionDueDate', kind: 'inspection', namePattern: /inspec/ },
] as const;

export function hasScheduleCells(row: ToolRow): boolean {
  return SCHEDULE_COLUMNS.some(({ field }) => row[field]);
}

/** Returns the due dates of a row that apply to `tool`, which are all filled ones for a new tool. */
export function compareScheduleCells(
  { t, source }: Pick<PlanContext, 't' | 'source'>,
  comparison: RowComparison,
  row: ToolRow,
  tool?: Tool,
): ImportedSchedules | undefined {
  if (!hasScheduleCells(row)) return undefined;
  if (tool?.poolId) {
    comparison.notes.push(t('inspections.import.poolSkipped'));
    return undefined;
  }
  const ownSchedules = tool ? source.queryRecords('inspectionSchedules', 'toolId', tool.id) : [];
  const categorySchedules = listCategorySchedules(source, row.category || tool?.category || '');
  const storedSchedules = uniqBy(
    [...ownSchedules, ...categorySchedules].filter(isActiveSchedule),
    toScheduleKey,
  );
  const schedules = SCHEDULE_COLUMNS.flatMap(({ field, kind, namePattern }) => {
    const firstDueDate = row[field];
    if (!firstDueDate) return [];
    const defaultName = t(`inspections.names.${kind}`);
    const matches = storedSchedules.filter((other) => namePattern.test(toScheduleKey(other)));
    const schedule = matches.find(
      (other) =>
        matches.length === 1 ||
        !other.interval ||
        toScheduleKey(other) === toScheduleKey({ name: defaultName }),
    );
    const name = schedule?.name ?? defaultName;
    const inspection = tool && listToolInspections(source, tool).find((other) => other.schedule === schedule);
    if (inspection?.lastPassDate) {
      const date = formatCalendarDate(t, inspection.dueDate);
      if (inspection.dueDate !== firstDueDate)
        comparison.notes.push(t('inspections.import.passKept', { name, date }));
      return [];
    }
    const ownSchedule = schedule?.toolId ? schedule : undefined;
    const stamp = ownSchedule?.editStamps?.firstDueDate;
    if (!comparison.compareCell(field, firstDueDate, ownSchedule?.firstDueDate, { stamp })) return [];
    if (!schedule)
      comparison.notes.push(
        t('inspections.import.defaultInterval', { name, monthCount: DEFAULT_INSPECTION_INTERVAL.count }),
      );
    return { name, ...(ownSchedule ? createEdit({ firstDueDate }, ownSchedule) : { firstDueDate }) };
  });
  return schedules.length > 0 ? schedules : undefined;
}
