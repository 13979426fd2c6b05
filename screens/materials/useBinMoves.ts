import { orderBy, unionBy } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { Bin } from '@/domain/materials/types';
import { hasExpired } from '@/domain/registry/retention';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useCurrentUser, useRecordQuery, useRecordSelector } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

const INITIAL_MOVE_COUNT = 5;
const MOVE_COUNT_STEP = 20;
/** The server pages by item, so a page also has the moves of the item's other bins. */
const MOVE_PAGE_SIZE = 100;

/** Pages the moves of `bin`, newest first: those on the phone, and then those that have left it. */
export function useBinMoves({ id, itemId }: Bin) {
  const { backend } = useServices();
  const user = useCurrentUser();
  const [shownCount, setShownCount] = useState(INITIAL_MOVE_COUNT);
  const localMoves = useRecordQuery('stockMoves', 'itemId', itemId);
  // A restored move must not be the cursor, which would skip the newer ones that have left the phone.
  const recentMoves = useRecordSelector(
    useCallback(
      ({ sequence }) =>
        localMoves.filter((move) => !hasExpired(user, 'stockMoves', move, sequence.committedAt)),
      [localMoves, user],
    ),
  );
  const { records, ...pager } = useHistoryPager(
    backend,
    { collection: 'stockMoves', parentId: itemId, pageSize: MOVE_PAGE_SIZE },
    recentMoves,
  );
  const moves = useMemo(() => {
    const itemMoves = unionBy(localMoves, records, (move) => move.id);
    const binMoves = itemMoves.filter((move) => move.fromBinId === id || move.toBinId === id);
    return orderBy(binMoves, ['occurredAt', 'id'], ['desc']);
  }, [id, localMoves, records]);
  const hasHiddenMoves = moves.length > shownCount;

  function fetchOlderPage(): undefined {
    setShownCount(shownCount + MOVE_COUNT_STEP);
    if (!hasHiddenMoves) pager.fetchOlderPage();
  }

  return {
    moves: moves.slice(0, shownCount),
    pager: { ...pager, hasOlderPage: hasHiddenMoves || pager.hasOlderPage, fetchOlderPage },
  };
}
