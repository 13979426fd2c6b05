import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { CalendarDate, Timestamp } from './records/types';
import { DAY_MS } from './time';

export const MIN_CALENDAR_DATE: CalendarDate = '1950-01-01';
export const MAX_CALENDAR_DATE: CalendarDate = '2099-12-31';

/** The range catches a year that was typed with two digits. */
export const calendarDateSchema = z.iso
  .date({ abort: true })
  .refine((date) => date >= MIN_CALENDAR_DATE && date <= MAX_CALENDAR_DATE, {
    params: { messageKey: 'dateOutOfRange' },
  });

export const nullableCalendarDateSchema = calendarDateSchema.nullable();

/** Returns the date of `time` in the device's time zone. */
export function toCalendarDate(time: Date | Timestamp): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the days from `startDate` to `endDate`. Both parse as UTC, where every day has the same length. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns noon of `date` in the device's time zone, which no change of daylight saving time moves to another day. */
export function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}
