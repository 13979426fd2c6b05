import { attempt, memoize } from 'es-toolkit';
import { z } from 'zod';

import { toCalendarDate } from './calendarDate';
import type { CalendarDate, Timestamp } from './records/types';

// Hermes implements `format` with these options on both platforms. Its `timeZoneName` offsets, on which the
// date-fns time zone packages depend, are unreliable.
const FORMAT_OPTIONS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
} as const;

/** Returns null for a name that the operating system's time zone database lacks. */
const getDateFormatter = memoize(
  (timeZone: string) => attempt(() => new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone }))[1],
);

/** An IANA name, such as `America/Denver`. */
export const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z][\w+/-]*$/, { abort: true })
  .refine((timeZone) => !attempt(() => new Intl.DateTimeFormat('en-US', { timeZone }))[0]);

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the date of `time` in `timeZone`, or in the device's zone when `timeZone` is null or unknown to it. */
export function toZonedDate(time: Timestamp, timeZone: string | null): CalendarDate {
  const [month, day, year] = (timeZone && getDateFormatter(timeZone)?.format(time).match(/\d+/g)) || [];
  return year ? `${year}-${month}-${day}` : toCalendarDate(time);
}
