import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { sortToolEvents } from '@/domain/tools/toolHistory';
import type { ToolEvent } from '@/domain/tools/types';
import { useCurrentUser, useRecordQuery } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

const PAGE_SIZE = 20;

/** Returns a tool's events on this phone, followed by the older pages that the user has asked for. */
export function useToolHistory(toolId: string) {
  const { backend } = useServices();
  const user = useCurrentUser();
  const localEvents = useRecordQuery('toolEvents', 'toolId', toolId);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    queryKey: ['toolHistory', user.companyId, toolId],
    queryFn: ({ pageParam }) =>
      backend.fetchHistory(user, { collection: 'toolEvents', parentId: toolId, ...pageParam }),
    // The first page overlaps the local events, so that none is skipped when they expire meanwhile.
    initialPageParam: { olderThan: null as ToolEvent | null, pageSize: localEvents.length + PAGE_SIZE },
    getNextPageParam: (page, _pages, { pageSize }) =>
      page.length < pageSize ? null : { olderThan: page.at(-1) ?? null, pageSize: PAGE_SIZE },
    enabled: false,
    retry: false,
    gcTime: 0,
  });
  const events = useMemo(
    () => sortToolEvents([...localEvents, ...(data?.pages.flat() ?? [])]),
    [localEvents, data],
  );
  return {
    events,
    hasOlderEvents: (!data || hasNextPage) && events.at(-1)?.type !== 'register',
    isFetching,
    isError,
    fetchOlderEvents: () => fetchNextPage(),
  };
}
