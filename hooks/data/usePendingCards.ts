import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Certification } from '@/domain/certifications/types';
import { useRecordQuery } from '@/hooks/data/useRecords';

/** Returns the cards that wait for verification, oldest first. */
export function usePendingCards(): Certification[] {
  const cards = useRecordQuery('certifications', 'state', 'pending');
  return useMemo(() => sortBy(cards, ['submittedAt', 'id']), [cards]);
}
