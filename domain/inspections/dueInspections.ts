import { sortBy, uniqBy } from 'es-toolkit';

import { isSingleTool } from '@/domain/pools/poolRecords';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';
import { findCategory, toCategoryKey } from '@/domain/tools/categories';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { addInterval, DEFAULT_INSPECTION_INTERVAL, estimateIntervalDays } from './intervals';
import type { InspectionInterval, InspectionSchedule } from './types';

/** One schedule as it applies to one tool. */
export interface ToolInspection {
  schedule: InspectionSchedule;
  interval: InspectionInterval;
  lastPassDate: CalendarDate | null;
  dueDate: CalendarDate;
}

/** Schedules with one key are one kind of inspection, of which a tool has at most one. */
export function toScheduleKey({ name }: { name: string }): string {
  return toCategoryKey(name);
}

export function isActiveSchedule(schedule: InspectionSchedule): boolean {
  return !schedule.isArchived;
}

/** A unit of a pool stands for any of its tools, so no result can belong to it. */
export function isInspectable(tool: Tool): boolean {
  return isUnretired(tool) && isSingleTool(tool);
}

/** Lists the schedules of a category and of those merged into it, archived ones included, shortest interval first. */
export function listCategorySchedules(reader: RecordReader, categoryName: string): InspectionSchedule[] {
  const category = findCategory(reader, categoryName);
  if (!category) return [];
  const schedules = [category, ...reader.queryRecords('categories', 'mergedIntoId', category.id)].flatMap(
    ({ id }) => reader.queryRecords('inspectionSchedules', 'categoryId', id),
  );
  return sortBy(schedules, [
    ({ interval }) => estimateIntervalDays(interval ?? DEFAULT_INSPECTION_INTERVAL),
    'id',
  ]);
}

/** A pass counts for every schedule of its name, so it survives a change of category and a replaced schedule. */
function getLastPassDate(reader: RecordReader, tool: Tool, schedule: InspectionSchedule) {
  let lastPassDate: CalendarDate | null = null;
  for (const { scheduleId, passDate } of tool.inspectionStates) {
    if (!passDate || (lastPassDate && passDate <= lastPassDate)) continue;
    const passedSchedule = reader.getRecord('inspectionSchedules', scheduleId);
    if (
      scheduleId === schedule.id ||
      (passedSchedule && toScheduleKey(passedSchedule) === toScheduleKey(schedule))
    )
      lastPassDate = passDate;
  }
  return lastPassDate;
}

/** A tool that is registered after a schedule's first date has passed gets one interval from that day. */
function getFirstDueDate(
  reader: RecordReader,
  { companyId, registeredAt }: Tool,
  { createdAt, firstDueDate }: InspectionSchedule,
  interval: InspectionInterval,
): CalendarDate {
  if (registeredAt === null || registeredAt <= createdAt) return firstDueDate;
  const registeredDate = toZonedDate(
    registeredAt,
    reader.getRecord('companies', companyId)?.timeZone ?? null,
  );
  return registeredDate > firstDueDate ? addInterval(registeredDate, interval) : firstDueDate;
}

/**
 * Lists the schedules that apply to `tool`, earliest due date first. Its own schedule replaces its category's of the
 * same name. A caller with many tools of one category passes that category's `listCategorySchedules`.
 */
export function listToolInspections(
  reader: RecordReader,
  tool: Tool,
  categorySchedules = listCategorySchedules(reader, tool.category),
): ToolInspection[] {
  if (!isInspectable(tool)) return [];
  const schedules = reader
    .queryRecords('inspectionSchedules', 'toolId', tool.id)
    .concat(categorySchedules)
    .filter(isActiveSchedule);
  return (schedules.length > 1 ? uniqBy(schedules, toScheduleKey) : schedules)
    .map((schedule) => {
      const interval =
        schedule.interval ??
        schedules.find((other) => other.interval && toScheduleKey(other) === toScheduleKey(schedule))
          ?.interval ??
        DEFAULT_INSPECTION_INTERVAL;
      const lastPassDate = getLastPassDate(reader, tool, schedule);
      const dueDate = lastPassDate
        ? addInterval(lastPassDate, interval)
        : getFirstDueDate(reader, tool, schedule, interval);
      return { schedule, interval, lastPassDate, dueDate };
    })
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

/** An inspection is overdue from the day after its due date. */
export function listOverdueInspections(
  reader: RecordReader,
  tool: Tool,
  today: CalendarDate,
): ToolInspection[] {
  return listToolInspections(reader, tool).filter(({ dueDate }) => dueDate < today);
}
