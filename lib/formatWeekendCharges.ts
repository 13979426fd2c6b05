import type { TFunction } from 'i18next';

import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '@/domain/calendarDate';
import { listChargedRanges } from '@/domain/company/weekendCharges';
import type { DateRange } from '@/domain/dateRange';
import type { CalendarDate } from '@/domain/records/types';

import { formatCalendarDate } from './formatTime';

/** Says which weekends are charged within `range`, by default all dates. It names no date outside `range`. */
export function formatWeekendCharges(
  t: TFunction,
  toggleDates: readonly CalendarDate[],
  range: DateRange = { startDate: MIN_CALENDAR_DATE, endDate: MAX_CALENDAR_DATE },
): string {
  const sentences = listChargedRanges(toggleDates)
    .filter(({ startDate, endDate }) => startDate <= range.endDate && endDate >= range.startDate)
    .map(({ startDate, endDate }) => {
      const dates = { startDate: formatCalendarDate(t, startDate), endDate: formatCalendarDate(t, endDate) };
      const hasEnd = endDate < range.endDate;
      return startDate > range.startDate
        ? t(hasEnd ? 'prices.weekends.chargedBetween' : 'prices.weekends.chargedFrom', dates)
        : t(hasEnd ? 'prices.weekends.chargedThrough' : 'prices.weekends.charged', dates);
    });
  return sentences.join(' ') || t('prices.weekends.free');
}
