import { useMemo } from 'react';

import { sortToolEvents } from '@/domain/tools/toolHistory';
import type { Backend } from '@/services/backend/Backend';

import { useHistoryPager } from './useHistoryPager';
import { useRecordQuery } from './useRecords';

const TOOL_EVENT_PAGE_SIZE = 20;

/** Returns a tool's events in the replica, followed by the older pages that the user has asked for. */
export function useToolHistory(backend: Pick<Backend, 'fetchHistory'>, toolId: string) {
  const replicaEvents = useRecordQuery('toolEvents', 'toolId', toolId);
  const { records, hasOlderPage, ...pager } = useHistoryPager(
    backend,
    { collection: 'toolEvents', parentId: toolId, pageSize: TOOL_EVENT_PAGE_SIZE },
    replicaEvents,
  );
  const events = useMemo(() => sortToolEvents(records), [records]);
  return { ...pager, events, hasOlderPage: hasOlderPage && events.at(-1)?.type !== 'register' };
}
