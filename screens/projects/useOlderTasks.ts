import { useCallback } from 'react';

import { hasExpired } from '@/domain/registry/retention';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

const TASK_PAGE_SIZE = 25;

/** Pages the completed tasks of a sheet, from those on the phone back to the first. */
export function useOlderTasks(sheetId: string) {
  const { backend } = useServices();
  const user = useCurrentUser();
  // A restored task must not be the cursor, which would skip the newer ones that have left the phone.
  const recentTasks = useRecordSelector(
    useCallback(
      (view) =>
        view
          .queryRecords('tasks', 'sheetId', sheetId)
          .filter(
            (task) => task.closedAt !== null && !hasExpired(user, 'tasks', task, view.sequence.committedAt),
          ),
      [sheetId, user],
    ),
  );
  return useHistoryPager(
    backend,
    { collection: 'tasks', parentId: sheetId, pageSize: TASK_PAGE_SIZE },
    recentTasks,
  );
}
