import { useInfiniteQuery } from '@tanstack/react-query';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { isToolCount, type Count } from '@/domain/counts/types';
import { useCurrentUser, useRecordList } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

const PAGE_SIZE = 25;

/** Lists tool counts newest first: those on the phone, and then the older ones that the user loads. */
export function usePastCounts() {
  const { backend } = useServices();
  const user = useCurrentUser();
  const localCounts = useRecordList('counts');
  const olderQuery = useInfiniteQuery({
    queryKey: ['olderCounts', user.companyId],
    queryFn: ({ pageParam }) =>
      backend.fetchHistory(user, {
        collection: 'counts',
        parentId: null,
        olderThan: pageParam ?? orderBy(localCounts, ['at', 'id'], ['asc'])[0] ?? null,
        pageSize: PAGE_SIZE,
      }),
    initialPageParam: null as Count | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    enabled: false,
    retry: false,
  });
  const olderPages = olderQuery.data?.pages;
  const counts = useMemo(() => {
    const toolCounts = uniqBy([...localCounts, ...(olderPages?.flat() ?? [])], (count) => count.id).filter(
      isToolCount,
    );
    return orderBy(toolCounts, ['occurredAt'], ['desc']);
  }, [localCounts, olderPages]);
  return {
    counts,
    hasOlderCounts: !olderPages || olderQuery.hasNextPage,
    isLoadingOlder: olderQuery.isFetching,
    hasLoadFailed: olderQuery.isError,
    loadOlderCounts: () => olderQuery.fetchNextPage(),
  };
}
