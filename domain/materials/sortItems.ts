import { toNaturalKey } from '@/domain/search/ToolSearchIndex';
import { foldText } from '@/domain/text';

import type { Item } from './types';

/** The view's `items` array changes only when an item is edited, so all screens share one result. */
const resultsByItems = new WeakMap<readonly Item[], readonly Item[]>();

/** Returns `items` by name. It sorts string keys, because a collator costs a native call per comparison on Hermes. */
export function sortItems(items: readonly Item[]): readonly Item[] {
  const cachedItems = resultsByItems.get(items);
  if (cachedItems) return cachedItems;
  const itemsByKey = new Map(items.map((item) => [`${toNaturalKey(foldText(item.name))}\t${item.id}`, item]));
  const sortedItems = Array.from(itemsByKey.keys())
    .sort()
    .flatMap((key) => itemsByKey.get(key) ?? []);
  resultsByItems.set(items, sortedItems);
  return sortedItems;
}
