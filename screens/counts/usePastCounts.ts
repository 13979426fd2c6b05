import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';

import { isToolCount } from '@/domain/counts/types';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useRecordList } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

const PAST_COUNT_PAGE_SIZE = 25;

/** Lists tool counts newest first: those on the phone, and then the older ones that the user loads. */
export function usePastCounts() {
  const { backend } = useServices();
  const { records, ...pager } = useHistoryPager(
    backend,
    { collection: 'counts', parentId: null, pageSize: PAST_COUNT_PAGE_SIZE },
    useRecordList('counts'),
  );
  const counts = useMemo(() => orderBy(records.filter(isToolCount), ['occurredAt'], ['desc']), [records]);
  return { ...pager, counts };
}
