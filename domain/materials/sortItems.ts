import { sortByText } from '@/domain/text';

import type { Item } from './types';

/** The view's `items` array changes only when an item is edited, so all screens share one result. */
const resultsByItems = new WeakMap<readonly Item[], readonly Item[]>();

export function sortItems(items: readonly Item[]): readonly Item[] {
  const cachedItems = resultsByItems.get(items);
  if (cachedItems) return cachedItems;
  const sortedItems = sortByText(items, (item) => item.name);
  resultsByItems.set(items, sortedItems);
  return sortedItems;
}
