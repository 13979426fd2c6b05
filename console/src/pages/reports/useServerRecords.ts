import { useQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import type { User } from '@/domain/people/types';
import type { CollectionName, RecordTypes } from '@/domain/records/types';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useCurrentUser, useRecordList } from '@/hooks/data/useRecords';

import type { ConditionScope } from './fetchConditionEvents';

/**
 * Reads records from the server, which also has what is too old for the replica, and adds all of the replica's, which
 * has what changes afterwards. `records` is undefined until they, the prices and the removed records have loaded.
 * `scope` identifies what `fetchRecords` reads. While another `scope` loads, the previous records stay if both have the
 * same `placeholderKey`.
 */
export function useServerRecords<C extends CollectionName>(
  collection: C,
  scope: unknown,
  fetchRecords: (user: User) => Promise<RecordTypes[C][]>,
  placeholderKey?: unknown,
) {
  const user = useCurrentUser();
  const historyLoad = useHistoryLoad();
  const replicaRecords = useRecordList(collection);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['serverRecords', user.companyId, user.id, collection, scope],
    queryFn: () => fetchRecords(user),
    meta: { placeholderKey },
    placeholderData: (previousRecords, previousQuery) =>
      placeholderKey && previousQuery?.meta?.placeholderKey === placeholderKey ? previousRecords : undefined,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const serverRecords = historyLoad.isComplete ? data : undefined;
  const records = useMemo(
    () => serverRecords && unionBy(replicaRecords, serverRecords, (record) => record.id),
    [replicaRecords, serverRecords],
  );

  function retryFetch(): void {
    if (historyLoad.hasFailed) historyLoad.retryFetch();
    if (isError) void refetch();
  }

  return { records, hasFailed: historyLoad.hasFailed || (isError && !isFetching), retryFetch };
}

export function useConditionEvents(scope: ConditionScope, placeholderKey?: unknown) {
  const { fetchConditionEvents } = useServices();
  return useServerRecords('toolEvents', scope, (user) => fetchConditionEvents(user, scope), placeholderKey);
}
