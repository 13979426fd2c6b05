import { useMemo } from 'react';

import type { ChoiceOption } from '@/components/forms/Choice';
import { SortedItemIndex } from '@/domain/materials/SortedItemIndex';
import type { Item } from '@/domain/materials/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

export function useSortedItems(): readonly Item[] {
  return useRecordSelector((view) => view.getIndex(SortedItemIndex).listItems());
}

export function useItemOptions(): ChoiceOption[] {
  const items = useSortedItems();
  return useMemo(() => items.map(({ id, name, sku }) => ({ id, label: name, detail: sku })), [items]);
}
