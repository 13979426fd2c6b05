import { useMemo } from 'react';

import type { ChoiceOption } from '@/components/forms/Choice';
import { sortItems } from '@/domain/materials/sortItems';
import type { Item } from '@/domain/materials/types';
import { useRecordList } from '@/hooks/data/useRecords';

export function useSortedItems(): readonly Item[] {
  return sortItems(useRecordList('items'));
}

export function useItemOptions(): ChoiceOption[] {
  const items = useSortedItems();
  return useMemo(() => items.map(({ id, name, sku }) => ({ id, label: name, detail: sku })), [items]);
}
