import { useInfiniteQuery } from '@tanstack/react-query';
import { differenceBy, sortBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import type { RecordTypes } from '@/domain/records/types';
import type { Backend } from '@/services/backend/Backend';
import { toHistoryCursor, type HistoryCollection, type HistoryQuery } from '@/services/backend/fetchHistory';

import { useCurrentUser } from './useRecords';

const NO_REPLICA_RECORDS: readonly never[] = [];

/**
 * Extends `replicaRecords`, the newest matches of `query`, with one older page from the server for each call of
 * `fetchOlderPage`. Without them it starts at the newest record, and `records` are newest first.
 */
export function useHistoryPager<C extends HistoryCollection>(
  backend: Pick<Backend, 'fetchHistory'>,
  query: Omit<HistoryQuery<C>, 'olderThan'>,
  replicaRecords: readonly RecordTypes[C][] = NO_REPLICA_RECORDS,
) {
  const user = useCurrentUser();
  const { data, hasNextPage, isError, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', user.companyId, user.id, query],
    async queryFn({ pageParam }) {
      // The first page retains the records that it skips, so that their expiry from the replica leaves no gap.
      // An unsynced record cannot be the cursor, because its `at` comes from this device's clock.
      const skippedRecords = pageParam
        ? []
        : replicaRecords.filter((record) => record.sequenceNumber !== undefined);
      const olderThan = pageParam ?? sortBy(skippedRecords.map(toHistoryCursor), ['at', 'id'])[0] ?? null;
      const page = await backend.fetchHistory(user, { ...query, olderThan });
      return {
        records: [...skippedRecords, ...page],
        nextCursor: page.map(toHistoryCursor)[query.pageSize - 1],
      };
    },
    initialPageParam: null as HistoryQuery<C>['olderThan'],
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    // Just after the signal returns, Firestore refuses reads until the sync engine has reset its connection.
    retry: 2,
    gcTime: 0,
  });
  const records = useMemo(() => {
    const pagedRecords = data?.pages.flatMap((page) => page.records) ?? [];
    return [...replicaRecords, ...differenceBy(pagedRecords, replicaRecords, (record) => record.id)];
  }, [data, replicaRecords]);
  const fetchOlderPage = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return {
    records,
    hasOlderPage: !data || hasNextPage,
    isFetching,
    hasFailed: isError && !isFetching,
    fetchOlderPage,
  };
}
