import { sumBy } from 'es-toolkit';

import type { PageCursor } from '@/sync/replica/pageCursor';

export interface LoadProgress {
  /** During a `download` the screens are outdated or closed. During a `backfill` they lack only history. */
  phase: 'download' | 'backfill';
  loadedCount: number;
  /** Zero until the server has counted. */
  totalCount: number;
  /** A whole number. */
  percent: number;
}

export function toLoadProgress(
  phase: LoadProgress['phase'],
  { pageTokens, loadedCount }: PageCursor,
): LoadProgress {
  const totalCount = loadedCount + sumBy(pageTokens, (token) => token.remainingCount ?? 0);
  return {
    phase,
    loadedCount,
    totalCount,
    percent: Math.floor((100 * loadedCount) / Math.max(totalCount, 1)),
  };
}
