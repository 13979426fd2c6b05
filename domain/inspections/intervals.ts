import { z } from 'zod';

import { addCalendarDays } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/records/types';

import { INTERVAL_UNITS, type InspectionInterval } from './types';

export const DEFAULT_INSPECTION_INTERVAL: InspectionInterval = { count: 12, unit: 'months' };

const MAX_INTERVAL_MONTH_COUNT = 240;
const AVERAGE_MONTH_DAY_COUNT = 365.25 / 12;

export function estimateIntervalDays({ count, unit }: InspectionInterval): number {
  return unit === 'days' ? count : count * AVERAGE_MONTH_DAY_COUNT;
}

export const intervalSchema = z
  .object({ count: z.int().min(1), unit: z.enum(INTERVAL_UNITS) })
  .refine((interval) => estimateIntervalDays(interval) <= MAX_INTERVAL_MONTH_COUNT * AVERAGE_MONTH_DAY_COUNT);

/** A day that the resulting month lacks becomes that month's last day. */
export function addInterval(date: CalendarDate, { count, unit }: InspectionInterval): CalendarDate {
  if (unit === 'days') return addCalendarDays(date, count);
  const result = new Date(date);
  const dayOfMonth = result.getUTCDate();
  result.setUTCMonth(result.getUTCMonth() + count);
  if (result.getUTCDate() !== dayOfMonth) result.setUTCDate(0);
  return result.toISOString().slice(0, 10);
}
