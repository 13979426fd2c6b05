import { useCallback, useMemo } from 'react';

import type { DateRange } from '@/domain/dateRange';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { listHistoryToolIds, listRangeIncidents } from '@/domain/valuation/rangeIncidents';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { useConditionEvents } from './useServerRecords';

/** Reads the events of `dates`, and then the histories that they need. `incidents` is undefined until both have loaded. */
export function useLossIncidents(dates: DateRange) {
  const { timeZone } = useCompany();
  const today = useToday();
  const range = useMemo(() => ({ ...dates, timeZone, today }), [dates, timeZone, today]);
  const { records: rangeEvents, ...rangeLoad } = useConditionEvents(dates);
  const historyScope = useRecordSelector(
    useCallback(
      (view) => (rangeEvents ? listHistoryToolIds(includeRemovedRecords(view), rangeEvents, range) : {}),
      [range, rangeEvents],
    ),
  );
  // A report that arrives while the page is open can add a tool. The table stays while its history loads.
  const { records: historyEvents, ...historyLoad } = useConditionEvents(historyScope, rangeEvents && dates);
  const incidents = useRecordSelector(
    useCallback(
      (view) =>
        rangeEvents &&
        historyEvents &&
        listRangeIncidents(includeRemovedRecords(view), [...rangeEvents, ...historyEvents], range),
      [historyEvents, range, rangeEvents],
    ),
  );
  return { incidents, loads: [rangeLoad, historyLoad] };
}
