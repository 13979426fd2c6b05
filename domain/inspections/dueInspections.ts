import { sortBy, uniqBy } from 'es-toolkit';

import { addCalendarDays, countDaysBetween } from '@/domain/calendarDate';
import { isSingleTool } from '@/domain/pools/poolRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';
import { findCategory, toCategoryKey } from '@/domain/tools/categories';
import { listOwnSchedules } from '@/domain/tools/inspectionRetention';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { addInterval, DEFAULT_INSPECTION_INTERVAL, estimateIntervalDays } from './intervals';
import type { InspectionInterval, InspectionSchedule } from './types';

/** One schedule as it applies to one tool. */
export interface ToolInspection {
  schedule: InspectionSchedule;
  interval: InspectionInterval;
  lastPassDate: CalendarDate | null;
  /** The date of a failure that no pass has followed. */
  failDate: CalendarDate | null;
  dueDate: CalendarDate;
}

export const INSPECTION_STATUSES = ['overdue', 'dueSoon', 'failed', 'current', 'notYetDue'] as const;
export type InspectionStatus = (typeof INSPECTION_STATUSES)[number];

const INSPECTION_NOTICE_DAY_COUNT = 30;
const FAILED_DUE_KEY = '0001-01-01';

/** Returns the latest due date that counts as due soon. */
export function getNoticeEndDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, INSPECTION_NOTICE_DAY_COUNT);
}

/** Orders the due lists, and compares with a date. A failed inspection precedes every date, so it is always due. */
export function getDueKey({ dueDate, failDate }: ToolInspection): string {
  return failDate ? FAILED_DUE_KEY : dueDate;
}

/** An inspection is overdue from the day after its due date. */
export function getInspectionStatus(
  { dueDate, failDate, lastPassDate }: ToolInspection,
  today: CalendarDate,
): InspectionStatus {
  if (failDate) return 'failed';
  if (dueDate < today) return 'overdue';
  if (countDaysBetween(today, dueDate) <= INSPECTION_NOTICE_DAY_COUNT) return 'dueSoon';
  return lastPassDate ? 'current' : 'notYetDue';
}

/** Schedules with one key are one kind of inspection, of which a tool has at most one. */
export function toScheduleKey({ name }: { name: string }): string {
  return toCategoryKey(name);
}

export function isActiveSchedule(schedule: InspectionSchedule): boolean {
  return !schedule.isArchived;
}

/** A company for which this is false sees nothing of inspections in the app. */
export function hasInspectionSchedules(source: RecordSource): boolean {
  return source
    .listRecords('inspectionSchedules')
    .some((schedule) => isActiveSchedule(schedule) && schedule.toolRetiredAt === null);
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

/** A result counts for every schedule of its name, so it survives a change of category and a replaced schedule. */
function getResultDates(reader: RecordReader, tool: Tool, schedule: InspectionSchedule) {
  let lastPassDate = '';
  let failDate = '';
  for (const state of tool.inspectionStates) {
    if (state.scheduleId !== schedule.id) {
      const otherSchedule = reader.getRecord('inspectionSchedules', state.scheduleId);
      if (!otherSchedule || toScheduleKey(otherSchedule) !== toScheduleKey(schedule)) continue;
    }
    if (state.passDate && state.passDate > lastPassDate) lastPassDate = state.passDate;
    if (state.failDate && state.failDate > failDate) failDate = state.failDate;
  }
  return { lastPassDate: lastPassDate || null, failDate: (failDate >= lastPassDate && failDate) || null };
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
 * Lists the schedules that apply to `tool`, in the order of `getDueKey`. Its own schedule replaces its category's of
 * the same name. A caller with many tools of one category passes that category's `listCategorySchedules`.
 */
export function listToolInspections(
  reader: RecordReader,
  tool: Tool,
  categorySchedules = listCategorySchedules(reader, tool.category),
): ToolInspection[] {
  if (!isInspectable(tool)) return [];
  const schedules = listOwnSchedules(reader, tool).concat(categorySchedules).filter(isActiveSchedule);
  const inspections = (schedules.length > 1 ? uniqBy(schedules, toScheduleKey) : schedules).map(
    (schedule) => {
      const interval =
        schedule.interval ??
        schedules.find((other) => other.interval && toScheduleKey(other) === toScheduleKey(schedule))
          ?.interval ??
        DEFAULT_INSPECTION_INTERVAL;
      const { lastPassDate, failDate } = getResultDates(reader, tool, schedule);
      const dueDate = lastPassDate
        ? addInterval(lastPassDate, interval)
        : getFirstDueDate(reader, tool, schedule, interval);
      return { schedule, interval, lastPassDate, failDate, dueDate };
    },
  );
  return inspections.length > 1 ? sortBy(inspections, [getDueKey]) : inspections;
}

/** Lists the names of the schedules of `tool` that have `status` on `today`. */
export function listScheduleNames(
  reader: RecordReader,
  tool: Tool,
  status: InspectionStatus,
  today: CalendarDate,
): string[] {
  return listToolInspections(reader, tool)
    .filter((inspection) => getInspectionStatus(inspection, today) === status)
    .map(({ schedule }) => schedule.name);
}
