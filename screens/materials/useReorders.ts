import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Reorder } from '@/domain/materials/types';
import { useRecordQuery } from '@/hooks/data/useRecords';

import type { OpenReorderState } from './routes';

/** Returns the reorders in `state`, oldest first. */
export function useReorders(state: OpenReorderState): Reorder[] {
  const reorders = useRecordQuery('reorders', 'state', state);
  return useMemo(() => sortBy(reorders, ['createdAt', 'id']), [reorders]);
}
