import { useCallback, useMemo } from 'react';

import { useConditionEvents } from '@/console/src/pages/reports/useServerRecords';
import { isUnretired } from '@/domain/tools/toolRecords';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecordList, useRecordSelector } from '@/hooks/data/useRecords';

import { listUndecidedToolIds, toTheftRows } from './theftRows';

/**
 * Returns every theft report, or the one with `reportId`. `rows` is undefined while prices load and, if a stolen tool
 * is retired, until the server's events say whether it had been found.
 */
export function useTheftRows(reportId?: string) {
  const { isComplete } = useHistoryLoad();
  const allReports = useRecordList('theftReports');
  const reports = useMemo(
    () => allReports.filter(({ id }) => !reportId || id === reportId),
    [allReports, reportId],
  );
  const stolenToolIds = useRecordSelector(
    useCallback((view) => listUndecidedToolIds(view, reports), [reports]),
  );
  const { records: events, ...load } = useConditionEvents({ stolenToolIds });
  const rows = useRecordSelector(
    useCallback((view) => toTheftRows(view, reports, events ?? []), [events, reports]),
  );
  const isReady = events ?? (isComplete && rows.every((row) => row.stolenTools.every(isUnretired)));
  return { rows: isReady ? rows : undefined, load };
}
