import { useMemo } from 'react';

import { listCardHolders, type CardHolder } from '@/domain/certifications/cardHolders';
import { useRecordList } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

export function useCardHolders(): CardHolder[] {
  const users = useRecordList('users');
  const cards = useRecordList('certifications');
  const today = useToday();
  return useMemo(() => listCardHolders(users, cards, today), [users, cards, today]);
}
