import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import type { RecordTypes } from '@/domain/records/types';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import type { HistoryCollection } from '@/services/backend/fetchHistory';

import { PendingReport } from './PendingReport';

const REPORT_HISTORY_PAGE_SIZE = 1000;

interface HistoryLoaderProps<C extends HistoryCollection> {
  collection: C;
  parentId: string;
  children(records: RecordTypes[C][]): ReactNode;
}

/** Reads the whole history of one record from the server, which also has what is too old for this browser's replica. */
export function HistoryLoader<C extends HistoryCollection>({
  collection,
  parentId,
  children,
}: HistoryLoaderProps<C>) {
  const { backend } = useServices();
  const { records, hasOlderPage, hasFailed, fetchOlderPage } = useHistoryPager(backend, {
    collection,
    parentId,
    pageSize: REPORT_HISTORY_PAGE_SIZE,
  });
  const oldestRecord = records.at(-1);

  // Runs again for each other query and after each page.
  useEffect(() => {
    if (hasOlderPage) fetchOlderPage();
  }, [collection, fetchOlderPage, hasOlderPage, oldestRecord, parentId]);

  return hasOlderPage ? (
    <PendingReport loads={[{ hasFailed, retryFetch: fetchOlderPage }]} />
  ) : (
    children(records)
  );
}
