import { useMemo } from 'react';

import type { ChoiceOption } from '@/components/forms/Choice';
import type { Item } from '@/domain/materials/types';
import { sortByText } from '@/domain/text';
import { useRecordList } from '@/hooks/data/useRecords';

export function useSortedItems(): Item[] {
  const items = useRecordList('items');
  return useMemo(() => sortByText(items, (item) => item.name), [items]);
}

export function useItemOptions(): ChoiceOption[] {
  const items = useSortedItems();
  return useMemo(() => items.map(({ id, name, sku }) => ({ id, label: name, detail: sku })), [items]);
}
