import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/console/src/components/LoadingState';
import { Notice } from '@/console/src/components/Notice';
import { useServices } from '@/console/src/hooks/useServices';
import type { RecordTypes } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';
import { useCurrentUser } from '@/hooks/data/useRecords';
import type { HistoryCollection } from '@/services/backend/fetchHistory';

const PAGE_SIZE = 1000;

interface HistoryLoaderProps<C extends HistoryCollection> {
  collection: C;
  parentId?: string;
  /** How far back to read. */
  dayCount?: number;
  children(records: RecordTypes[C][]): ReactNode;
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
  const user = useCurrentUser();
  const { data, isError, refetch } = useQuery({
    queryKey: ['report', user.id, collection, parentId, dayCount],
    gcTime: 0,
    refetchOnWindowFocus: false,
    async queryFn({ signal }) {
      const startTime = Date.now() - dayCount * DAY_MS;
      const records: RecordTypes[C][] = [];
      for (let isComplete = false; !isComplete; signal.throwIfAborted()) {
        const olderThan = records.at(-1) ?? null;
        const page = await backend.fetchHistory(user, {
          collection,
          parentId: parentId ?? null,
          olderThan,
          pageSize: PAGE_SIZE,
        });
        const recentRecords = page.filter((record) => record.at >= startTime);
        records.push(...recentRecords);
        isComplete = recentRecords.length < PAGE_SIZE;
      }
      return records;
    },
  });
  if (data) return children(data);
  if (!isError) return <LoadingState />;
  return (
    <Notice
      tone="danger"
      text={t('console.reports.offline')}
      action={<Button onClick={() => refetch()}>{t('common.tryAgain')}</Button>}
    />
  );
}
