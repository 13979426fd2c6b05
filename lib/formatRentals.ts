import type { TFunction } from 'i18next';

import { countDaysBetween } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/records/types';
import { isRentalEnding } from '@/domain/rentals/rentedTools';

import { formatCalendarDate } from './formatTime';

/** Returns "Rented" or, once `offRentDate` is near, a text such as "Rental ends tomorrow". */
export function formatRentalStatus(t: TFunction, offRentDate: CalendarDate, today: CalendarDate): string {
  if (!isRentalEnding(offRentDate, today)) return t('rentals.rented');
  const dayCount = countDaysBetween(today, offRentDate);
  if (dayCount < 0) return t('rentals.overdue', { count: -dayCount });
  return dayCount === 0 ? t('rentals.endsToday') : t('rentals.endsIn', { count: dayCount });
}

/** For history, which is read on later days. A null `offRentDate` is a removed one. */
export function formatOffRentDate(t: TFunction, offRentDate: CalendarDate | null): string {
  return offRentDate
    ? t('rentals.until', { date: formatCalendarDate(t, offRentDate) })
    : t('rentals.notRented');
}
