import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { DateOrder } from '@/domain/dateText';
import type { CalendarDate, Timestamp } from '@/domain/records/types';

function formatWithPattern(
  t: TFunction,
  date: Date | Timestamp,
  pattern: 'date' | 'dateWithYear' | 'weekdayDate' | 'time',
): string {
  return format(date, t(`time.patterns.${pattern}`), { locale: t('time.locale') === 'es' ? es : enUS });
}

/** Returns a text such as "Jan 7, 2027". The date is parsed as local time, so it never shifts by a day. */
export function formatCalendarDate(t: TFunction, date: CalendarDate): string {
  return formatWithPattern(t, parseISO(date), 'dateWithYear');
}

/** Returns a text such as "Fri, Jan 8". */
export function formatWeekdayDate(t: TFunction, date: CalendarDate): string {
  return formatWithPattern(t, parseISO(date), 'weekdayDate');
}

/** Returns a text such as "Today, 3:05 PM" or "Jan 7, 3:05 PM". */
export function formatDateTime(t: TFunction, timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const time = formatWithPattern(t, timestamp, 'time');
  const ageInDays = differenceInCalendarDays(now, timestamp);
  if (ageInDays === 0) return t('time.today', { time });
  if (ageInDays === 1) return t('time.yesterday', { time });
  return `${formatWithPattern(t, timestamp, isSameYear(now, timestamp) ? 'date' : 'dateWithYear')}, ${time}`;
}

/** Returns the order in which users of the current language type a date. */
export function getDateOrder(t: TFunction): DateOrder {
  return t('time.locale') === 'es' ? 'dayFirst' : 'monthFirst';
}
