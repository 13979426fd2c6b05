import { useCallback } from 'react';

import { useConditionEvents } from '@/console/src/pages/reports/useServerRecords';
import { isUnretired } from '@/domain/tools/toolRecords';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { toTheftRows } from './theftRows';

/**
 * Returns every theft report, or the one with `reportId`. `rows` is undefined while prices load and, if a stolen tool
 * is retired, until the server's events say whether it had been found.
 */
export function useTheftRows(reportId?: string) {
  const { isComplete } = useHistoryLoad();
  const { records: events, ...load } = useConditionEvents();
  const rows = useRecordSelector(
    useCallback(
      (view) => {
        const reports = view.listRecords('theftReports').filter(({ id }) => !reportId || id === reportId);
        return toTheftRows(view, reports, events ?? []);
      },
      [events, reportId],
    ),
  );
  const isReady = events ?? (isComplete && rows.every((row) => row.stolenTools.every(isUnretired)));
  return { rows: isReady ? rows : undefined, load };
}
