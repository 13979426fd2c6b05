import { Button } from '@mantine/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/console/src/components/LoadingState';
import { Notice } from '@/console/src/components/Notice';
import { useServices } from '@/console/src/hooks/useServices';
import type { RecordTypes } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { toHistoryCursor, type HistoryCollection } from '@/services/backend/fetchHistory';

const REPORT_HISTORY_PAGE_SIZE = 1000;

interface HistoryLoaderProps<C extends HistoryCollection> {
  collection: C;
  parentId?: string;
  /** How far back to read. */
  dayCount?: number;
  children(records: RecordTypes[C][]): ReactNode;
}

function isBefore(record: RecordTypes[HistoryCollection], time: number): boolean {
  return (toHistoryCursor(record).at ?? 0) < time;
}

/** Reads history from the server, which also has what is too old for this browser's replica. */
export function HistoryLoader<C extends HistoryCollection>({
  collection,
  parentId,
  dayCount = Infinity,
  children,
}: HistoryLoaderProps<C>) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { records, hasOlderPage, hasFailed, fetchOlderPage } = useHistoryPager(backend, {
    collection,
    parentId: parentId ?? null,
    pageSize: REPORT_HISTORY_PAGE_SIZE,
  });
  const [openedAt] = useState(Date.now);
  const startTime = openedAt - dayCount * DAY_MS;
  const oldestRecord = records.at(-1);
  const isComplete = !hasOlderPage || (oldestRecord !== undefined && isBefore(oldestRecord, startTime));
  const periodRecords = useMemo(
    () => (isComplete ? records.filter((record) => !isBefore(record, startTime)) : null),
    [isComplete, records, startTime],
  );

  // Runs again for each other query and after each page.
  useEffect(() => {
    if (!isComplete) fetchOlderPage();
  }, [collection, fetchOlderPage, isComplete, oldestRecord, parentId, startTime]);

  if (periodRecords) return children(periodRecords);
  if (!hasFailed) return <LoadingState />;
  return (
    <Notice
      tone="danger"
      text={t('console.reports.offline')}
      action={<Button onClick={fetchOlderPage}>{t('common.tryAgain')}</Button>}
    />
  );
}
