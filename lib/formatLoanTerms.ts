import type { TFunction } from 'i18next';

import { countDaysBetween } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/records/types';

import { formatCalendarDate, formatWeekdayDate } from './formatTime';

/** Returns a text such as "Due tomorrow", "Due Fri, Jan 8" or "3 days overdue". `prefix` selects the wording. */
export function formatDueStatus(
  t: TFunction,
  dueDate: CalendarDate,
  today: CalendarDate,
  prefix: 'loans' | 'inspections.dueStatus' = 'loans',
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return t(`${prefix}.overdue`, { count: -dayCount });
  if (dayCount <= 1) return t(dayCount === 0 ? `${prefix}.dueToday` : `${prefix}.dueTomorrow`);
  const formatDate = dueDate.slice(0, 4) === today.slice(0, 4) ? formatWeekdayDate : formatCalendarDate;
  return t(`${prefix}.dueOn`, { date: formatDate(t, dueDate) });
}

/** For history and notifications, which are read on later days. An empty `dueDate` is a removed one. */
export function formatDueDate(t: TFunction, dueDate: CalendarDate | null): string {
  return dueDate ? t('loans.dueOn', { date: formatCalendarDate(t, dueDate) }) : t('loans.noDate');
}

export function formatJob(t: TFunction, jobsiteName: string): string {
  return jobsiteName ? t('loans.forJob', { name: jobsiteName }) : t('loans.noJob');
}
