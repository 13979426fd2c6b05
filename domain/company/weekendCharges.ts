import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { addCalendarDays, calendarDateSchema, MAX_CALENDAR_DATE } from '@/domain/calendarDate';
import type { DateRange } from '@/domain/dateRange';
import type { CalendarDate } from '@/domain/records/types';

// Weekends are free before the first toggle date, charged from it, free again from the second, and so on.

const MAX_TOGGLE_DATE_COUNT = 1000;

export const weekendToggleDatesSchema = z
  .array(calendarDateSchema)
  .max(MAX_TOGGLE_DATE_COUNT)
  .refine(
    (dates) => dates.every((date, index) => date > (dates[index - 1] ?? '')),
    'weekendToggleDates must be strictly ascending',
  );

/** Without `date`, returns the setting from the last toggle date on. */
export function areWeekendsCharged(toggleDates: readonly CalendarDate[], date = MAX_CALENDAR_DATE): boolean {
  return toggleDates.filter((toggleDate) => toggleDate <= date).length % 2 === 1;
}

/** Returns the toggle dates with which `isCharged` holds for every day from `effectiveDate` on. */
export function setWeekendCharges(
  toggleDates: readonly CalendarDate[],
  isCharged: boolean,
  effectiveDate: CalendarDate,
): CalendarDate[] {
  const earlierDates = toggleDates.filter((date) => date < effectiveDate);
  return areWeekendsCharged(earlierDates) === isCharged ? earlierDates : [...earlierDates, effectiveDate];
}

/** Lists the ranges whose weekends are charged. One that has not been ended has `MAX_CALENDAR_DATE`. */
export function listChargedRanges(toggleDates: readonly CalendarDate[]): DateRange[] {
  return chunk(toggleDates, 2).map(([startDate = '', freeDate]) => ({
    startDate,
    endDate: freeDate ? addCalendarDays(freeDate, -1) : MAX_CALENDAR_DATE,
  }));
}
