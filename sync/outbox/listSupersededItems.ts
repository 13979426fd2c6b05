import { parseOperation } from '@/domain/registry/parseOperation';

import type { OutboxItem } from './outboxItem';

function listItemKeys(item: OutboxItem): string[] {
  const parsed = parseOperation(item);
  const keys = parsed.error ? undefined : parsed.definition.listCompactionKeys?.(parsed.payload);
  return keys?.map((key) => `${item.op}/${key}`) ?? [];
}

/** Lists those of `items`, given in outbox order, whose compaction keys all recur in later items. */
export function listSupersededItems(items: Iterable<OutboxItem>): OutboxItem[] {
  const laterKeys = new Set<string>();
  return Array.from(items)
    .reverse()
    .filter((item) => {
      const keys = listItemKeys(item);
      const isSuperseded = keys.length > 0 && keys.every((key) => laterKeys.has(key));
      for (const key of keys) laterKeys.add(key);
      return isSuperseded;
    });
}
