import { useQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import { isInDateRange, limitDateRange, type DateRange } from '@/domain/dateRange';
import { toZonedDate } from '@/domain/timeZones';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useCompany, useCurrentUser, useRecordList } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import type { RangeCollection } from './fetchDateRange';

/**
 * Reads the records of `range` from the server, which also has what is too old for the replica. The replica adds what
 * changes afterwards. `records` is undefined until they, the prices and the removed records have loaded.
 */
export function useRangeRecords<C extends RangeCollection>(collection: C, range: DateRange) {
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const { fetchDateRange } = useServices();
  const historyLoad = useHistoryLoad();
  const replicaRecords = useRecordList(collection);
  const pastRange = limitDateRange(range, useToday());
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['dateRange', user.companyId, user.id, collection, pastRange],
    queryFn: () => fetchDateRange(user, collection, pastRange),
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const serverRecords = historyLoad.isComplete ? data : undefined;
  const records = useMemo(
    () =>
      serverRecords &&
      unionBy(replicaRecords, serverRecords, (record) => record.id).filter(
        (record) =>
          !('occurredAt' in record) || isInDateRange(toZonedDate(record.occurredAt, timeZone), range),
      ),
    [range, replicaRecords, serverRecords, timeZone],
  );

  function retryFetch(): void {
    if (historyLoad.hasFailed) historyLoad.retryFetch();
    if (isError) void refetch();
  }

  return { records, hasFailed: historyLoad.hasFailed || (isError && !isFetching), retryFetch };
}
