import { useMemo } from 'react';

import { sortToolEvents } from '@/domain/tools/toolHistory';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useRecordQuery } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

const TOOL_EVENT_PAGE_SIZE = 20;

/** Returns a tool's events on this phone, followed by the older pages that the user has asked for. */
export function useToolHistory(toolId: string) {
  const { backend } = useServices();
  const replicaEvents = useRecordQuery('toolEvents', 'toolId', toolId);
  const { records, hasOlderPage, ...pager } = useHistoryPager(
    backend,
    { collection: 'toolEvents', parentId: toolId, pageSize: TOOL_EVENT_PAGE_SIZE },
    replicaEvents,
  );
  const events = useMemo(() => sortToolEvents(records), [records]);
  return { ...pager, events, hasOlderPage: hasOlderPage && events.at(-1)?.type !== 'register' };
}
