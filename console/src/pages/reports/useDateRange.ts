import { useMemo } from 'react';
import { useSearchParams } from 'react-router';

import {
  addCalendarDays,
  calendarDateSchema,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
} from '@/domain/calendarDate';
import { getMonthRange, type DateRange } from '@/domain/dateRange';
import type { CalendarDate } from '@/domain/records/types';
import { useToday } from '@/hooks/interface/useToday';

export const ALL_DATES: DateRange = { startDate: MIN_CALENDAR_DATE, endDate: MAX_CALENDAR_DATE };

export function getPresetRanges(today: CalendarDate) {
  const getYearRange = (year: number) => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });
  return {
    thisMonth: getMonthRange(today),
    lastMonth: getMonthRange(today, -1),
    last30Days: { startDate: addCalendarDays(today, -29), endDate: today },
    last90Days: { startDate: addCalendarDays(today, -89), endDate: today },
    thisYear: getYearRange(parseInt(today)),
    lastYear: getYearRange(parseInt(today) - 1),
    all: ALL_DATES,
  };
}

export type RangePreset = keyof ReturnType<typeof getPresetRanges>;

/** Keeps a report's dates, which are those of the company's time zone, in the URL parameters `from` and `to`. */
export function useDateRange(defaultPreset: RangePreset) {
  const [searchParams, setSearchParams] = useSearchParams();
  const today = useToday();
  const [fromDate, toDate] = ['from', 'to'].map(
    (name) => calendarDateSchema.safeParse(searchParams.get(name)).data,
  );
  const defaultRange = getPresetRanges(today)[fromDate || toDate ? 'all' : defaultPreset];
  const [startDate, endDate] = [fromDate ?? defaultRange.startDate, toDate ?? defaultRange.endDate];

  function setRange(range: DateRange): void {
    const nextParams = { ...Object.fromEntries(searchParams), from: range.startDate, to: range.endDate };
    setSearchParams(nextParams, { replace: true });
  }

  return { range: useMemo(() => ({ startDate, endDate }), [startDate, endDate]), setRange };
}
