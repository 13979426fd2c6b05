import { useInfiniteQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useCallback } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import {
  listRecentCustodyRecords,
  mergeCustodyPages,
  type CustodyCursor,
  type CustodySubject,
} from './custodyHistory';

/** Returns the replica's records of `subject`, which must keep its identity, and the pages read from the server. */
export function useCustodyHistory(subject: CustodySubject) {
  const user = useCurrentUser();
  const { fetchCustodyHistory } = useServices();
  const { data, hasNextPage, isError, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['custodyHistory', user.companyId, user.id, subject],
    queryFn: async ({ pageParam }) => mergeCustodyPages(await fetchCustodyHistory(user, subject, pageParam)),
    initialPageParam: null as CustodyCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const records = useRecordSelector(
    useCallback(
      (view) =>
        unionBy(
          listRecentCustodyRecords(view, subject),
          data?.pages.flatMap((page) => page.records.filter((record) => !record.isDeleted)) ?? [],
          ({ id }) => id,
        ),
      [data, subject],
    ),
  );
  return {
    records,
    hasOlderPage: !data || hasNextPage,
    isFetching,
    hasFailed: isError && !isFetching,
    fetchOlderPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
