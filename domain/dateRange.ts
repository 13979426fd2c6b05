import { range } from 'es-toolkit';

import { addCalendarDays } from './calendarDate';
import type { CalendarDate, Timestamp } from './records/types';

/** Includes both dates. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Counts the UTC months from January of year 0 to `time`. */
function toMonthIndex(time: Timestamp | CalendarDate): number {
  const date = new Date(time);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function getFirstDate(monthIndex: number): CalendarDate {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`;
}

/** Lists the UTC months from `start` to `end`, as `YYYY-MM`. */
export function listMonths(start: Timestamp | CalendarDate, end: Timestamp | CalendarDate): string[] {
  return range(toMonthIndex(start), toMonthIndex(end) + 1).map((index) => getFirstDate(index).slice(0, 7));
}

/** Returns the whole month that is `monthOffset` months after that of `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  const monthIndex = toMonthIndex(date) + monthOffset;
  return { startDate: getFirstDate(monthIndex), endDate: addCalendarDays(getFirstDate(monthIndex + 1), -1) };
}

export function isInDateRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the part of the range up to `lastDate`. If there is none, its end is before its start. */
export function limitDateRange({ startDate, endDate }: DateRange, lastDate: CalendarDate): DateRange {
  return { startDate, endDate: endDate < lastDate ? endDate : lastDate };
}
