import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { countUnpricedRecords, listCostLines } from '@/domain/costs/jobCosts';
import type { CostLine } from '@/domain/costs/types';
import { limitDateRange, type DateRange } from '@/domain/dateRange';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { PendingReport } from './PendingReport';
import { useRangeRecords } from './useRangeRecords';

interface CostLoaderProps {
  range: DateRange;
  /** Without it, the lines are those of every job. */
  jobsitePlaceId?: string;
  children(lines: CostLine[]): ReactNode;
}

/** Loads the cost lines of `range`, and warns of those that have no price. */
export function CostLoader({ range, jobsitePlaceId, children }: CostLoaderProps) {
  const { t } = useTranslation();
  const { timeZone, weekendToggleDates } = useCompany();
  const today = useToday();
  const { records: toolPeriods, ...periodLoad } = useRangeRecords('toolPeriods', range);
  const { records: stockMoves, ...moveLoad } = useRangeRecords('stockMoves', range);
  const lines = useRecordSelector(
    useCallback(
      (view) => {
        if (!toolPeriods || !stockMoves) return null;
        const settings = { ...limitDateRange(range, today), timeZone, weekendToggleDates };
        return listCostLines(view, { toolPeriods, stockMoves }, settings).filter(
          (line) => !jobsitePlaceId || line.jobsitePlaceId === jobsitePlaceId,
        );
      },
      [jobsitePlaceId, range, stockMoves, timeZone, today, toolPeriods, weekendToggleDates],
    ),
  );
  if (!lines) return <PendingReport loads={[periodLoad, moveLoad]} />;
  const unpricedCount = countUnpricedRecords(lines);
  return (
    <>
      {unpricedCount > 0 && (
        <Notice tone="warning" text={t('console.reports.jobCost.unpriced', { count: unpricedCount })} />
      )}
      {children(lines)}
    </>
  );
}
