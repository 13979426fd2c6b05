import { addCalendarDays } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/records/types';

import type { InspectionInterval } from './types';

export const DEFAULT_INSPECTION_INTERVAL: InspectionInterval = { count: 12, unit: 'months' };

const AVERAGE_MONTH_DAY_COUNT = 365.25 / 12;

export function estimateIntervalDays({ count, unit }: InspectionInterval): number {
  return unit === 'days' ? count : count * AVERAGE_MONTH_DAY_COUNT;
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addInterval(date: CalendarDate, { count, unit }: InspectionInterval): CalendarDate {
  if (unit === 'days') return addCalendarDays(date, count);
  const result = new Date(date);
  const dayOfMonth = result.getUTCDate();
  result.setUTCMonth(result.getUTCMonth() + count);
  if (result.getUTCDate() !== dayOfMonth) result.setUTCDate(0);
  return result.toISOString().slice(0, 10);
}
